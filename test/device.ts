import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';

import { advanceTime, shiftWallClock } from './clock';

const deviceEvents = new EventEmitter().setMaxListeners(0);

function addEventListener(eventName, listener) {
  deviceEvents.on(eventName, listener);
  return { remove: () => deviceEvents.off(eventName, listener) };
}

/** Routes the system events of React Native through an emitter that tests control. */
export function installDeviceEvents() {
  deviceEvents.removeAllListeners();
  AppState.currentState = 'active';
  for (const eventSource of [AppState, AccessibilityInfo, BackHandler]) {
    eventSource.addEventListener = addEventListener;
  }
}

export async function emitDeviceEvent(eventName: string, value?: unknown) {
  act(() => void deviceEvents.emit(eventName, value));
  await advanceTime(0);
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  return emitDeviceEvent('change', state);
}

/** Suspends the app for `durationMs`, during which no timer runs, then foregrounds it. */
export async function suspendApp(durationMs: number) {
  await setAppState('background');
  shiftWallClock(durationMs);
  await setAppState('active');
}

export function setReduceMotion(isEnabled: boolean) {
  return emitDeviceEvent('reduceMotionChanged', isEnabled);
}

/** Offers the press to each listener, newest first, until one handles it. */
export async function pressHardwareBack() {
  const listeners = deviceEvents.listeners('hardwareBackPress').reverse();
  act(() => void listeners.some((listener) => listener()));
  await advanceTime(0);
}

export async function pressNotification(notifier, id: string) {
  act(() => notifier.pressNotification(id));
  await advanceTime(0);
}
