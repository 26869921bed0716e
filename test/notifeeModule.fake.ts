import { NativeModules } from 'react-native';

/** Stands in for Notifee's native module. */
export const notifeeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => undefined),
  createTriggerNotification: jest.fn(async () => undefined),
  displayNotification: jest.fn(async () => undefined),
  cancelNotification: jest.fn(async () => undefined),
  cancelAllNotificationsWithIds: jest.fn(async () => undefined),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
};

/** A `jest.mock` factory: the real library, with its validators, over `notifeeModule`. */
export function loadNotifee() {
  NativeModules.NotifeeApiModule = notifeeModule;
  return jest.requireActual('@notifee/react-native');
}
