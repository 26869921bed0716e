import { runInNewContext } from 'node:vm';

import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';

import { renderFocusActivity } from '../liveActivityLayout.device';

const PROPS = {
  taskName: '<b>R&D</b> **📚**',
  statusText: 'Ends at 10:06',
  plannedMs: 1_500_000,
  endsAtMs: 2_000_000,
  isPaused: false,
  remainingText: '20:00',
  remainingRatio: 0.8,
};

/** Evaluates the compiled source text with only the globals that the widget extension provides. */
function renderLayout(props, environment = {}) {
  const createNode = (type, nodeProps) => ({ type, props: nodeProps });
  const jsxRuntime = { _jsx: createNode, _jsxs: createNode, _jsxDEV: createNode, _jsxFileName: '' };
  const globals = { ...swiftUi, ...modifiers, ...jsxRuntime, Date };
  return runInNewContext(`(${renderFocusActivity})`, globals)(props, environment);
}

function findProps(node, type) {
  if (node.type === type) return [node.props];
  return [node.props?.children ?? []].flat().flatMap((child) => findProps(child, type));
}

function getTexts(node) {
  return findProps(node, swiftUi.Text).map(({ children }) => children);
}

it.each(['banner', 'compactTrailing', 'expandedBottom'])('has a system timer in %s', (region) => {
  expect(findProps(renderLayout(PROPS)[region], swiftUi.Text).at(-1)).toMatchObject({
    countsDown: true,
    timerInterval: { lower: new Date(500_000), upper: new Date(2_000_000) },
  });
});

it('is static while paused', () => {
  const { banner } = renderLayout({ ...PROPS, isPaused: true, statusText: 'Paused' });

  expect(getTexts(banner)).toEqual(['<b>R&D</b> **📚**', 'Paused', '20:00']);
  expect(findProps(banner, swiftUi.ProgressView)).toMatchObject([{ value: 0.8 }]);
});

it('shows the finished state once the activity is stale', () => {
  const { banner } = renderLayout(PROPS, { isStale: true });

  expect(getTexts(banner)).toEqual(['<b>R&D</b> **📚**', 'Focus complete', 'Done']);
});
