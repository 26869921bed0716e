import { forEachStimulus, getViews, runFrames, waitForTaskStart } from './display';
import { tapSurface } from './touch';

export const PADS = { left: { x: 100, y: 600 }, right: { x: 290, y: 600 } };

export const getArrowRows = () => getViews(/^arrows-/);

function readArrowRow(row) {
  const [, congruence, direction] = row.props.testID.split('-');
  return { isCongruent: congruence === 'congruent', direction };
}

const answerCorrectly = ({ direction }) => ({ pad: direction, responseMs: 500 });

/** Plays from the intro card to the end. `getResponse` returns null to leave a trial unanswered. */
export async function playInterference(getResponse = answerCorrectly) {
  await waitForTaskStart();
  await forEachStimulus(getArrowRows(), async (row, index) => {
    const response = getResponse({ ...readArrowRow(row), index });
    if (response === null) return;
    await runFrames(response.responseMs);
    tapSurface(PADS[response.pad]);
  });
}
