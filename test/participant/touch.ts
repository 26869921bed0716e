import { act, screen } from '@testing-library/react-native';

import { TASK_AREA } from './display';

export const CENTER = { x: TASK_AREA.width / 2, y: TASK_AREA.height / 2 };

/** The height of the status bar and the header above the task's area. */
const AREA_TOP = 130;

function dispatchTouch(handlerNames: string[], { x, y }, timestamp: number) {
  const { props } = screen.getByTestId('touch-surface');
  const nativeEvent = { timestamp, locationX: x, locationY: y, pageX: x, pageY: y + AREA_TOP };
  act(() => handlerNames.forEach((name) => props[name]({ nativeEvent })));
}

/** Puts the first finger down. An earlier `timestamp` simulates late delivery. */
export function pressFinger(point = CENTER, timestamp = performance.now()) {
  dispatchTouch(['onResponderGrant', 'onResponderStart'], point, timestamp);
}

/** Puts another finger down while the first one is held. */
export function pressSecondFinger(point) {
  dispatchTouch(['onResponderStart'], point, performance.now());
}

export function releaseFinger(point = CENTER, timestamp = performance.now()) {
  dispatchTouch(['onResponderRelease'], point, timestamp);
}

export function tapSurface(point = CENTER, timestamp = performance.now()) {
  pressFinger(point, timestamp);
  releaseFinger(point, timestamp);
}
