import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { createDeviceAmbiencePlayer } from '@/services/ambiencePlayer/ambiencePlayer.device';
import { createDeviceBilling } from '@/services/billing/billing.device';
import { createDeviceFilePicker } from '@/services/filePicker/filePicker.device';
import { createLiveActivityCountdown } from '@/services/liveCountdown/liveActivity.device';
import { createOngoingNotificationCountdown } from '@/services/liveCountdown/ongoingNotification.device';
import { createDeviceNotifier } from '@/services/notifier/notifier.device';
import type { Services } from '@/services/services';
import { createDeviceSharing } from '@/services/sharing/sharing.device';

const services: Services = {
  storage: AsyncStorage,
  billing: createDeviceBilling(),
  // Registers Notifee's background handler, which a launch without an activity also needs.
  notifier: createDeviceNotifier(),
  liveCountdown:
    Platform.OS === 'ios' ? createLiveActivityCountdown() : createOngoingNotificationCountdown(),
  ambiencePlayer: createDeviceAmbiencePlayer(),
  sharing: createDeviceSharing(),
  filePicker: createDeviceFilePicker(),
  createId: randomUUID,
};

function App(): ReactNode {
  return createElement(AppRoot, { services });
}

registerRootComponent(App);
