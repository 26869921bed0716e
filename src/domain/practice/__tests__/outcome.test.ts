import { buildDrillRun } from '@test/builders';

import { getStarOutcome } from '../outcome';

const buildLevelChange = (levelBefore, levelAfter) => buildDrillRun({ levelBefore, levelAfter });

describe('getStarOutcome', () => {
  it('reports a new star for the first run that reaches level 4', () => {
    const run = buildLevelChange(3, 4);

    expect(getStarOutcome([run], run)).toEqual({ stars: 1, isNewStar: true });
  });

  it('reports no new star when level 4 is reached again', () => {
    const runs = [buildLevelChange(3, 4), buildLevelChange(4, 3), buildLevelChange(3, 4)];

    expect(getStarOutcome(runs, runs[2])).toEqual({ stars: 1, isNewStar: false });
  });

  it('reports no new star between two star levels', () => {
    const run = buildLevelChange(4, 5);

    expect(getStarOutcome([run], run)).toEqual({ stars: 1, isNewStar: false });
  });

  it('ignores stars that were earned after the run', () => {
    const runs = [buildLevelChange(2, 3), buildLevelChange(3, 4)];

    expect(getStarOutcome(runs, runs[0])).toEqual({ stars: 0, isNewStar: false });
  });
});
