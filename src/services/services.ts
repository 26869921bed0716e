import type { AmbiencePlayer } from './ambiencePlayer/ambiencePlayer';
import type { Billing } from './billing/billing';
import type { FilePicker } from './filePicker/filePicker';
import type { LiveCountdown } from './liveCountdown/liveCountdown';
import type { Notifier } from './notifier/notifier';
import type { Sharing } from './sharing/sharing';
import type { KeyValueStorage } from './storage/storage';

/** The device capabilities that an entry point hands to the app. */
export interface Services {
  storage: KeyValueStorage;
  billing: Billing;
  notifier: Notifier;
  liveCountdown: LiveCountdown;
  ambiencePlayer: AmbiencePlayer;
  sharing: Sharing;
  filePicker: FilePicker;
  /** Returns a random UUID. */
  createId: () => string;
}
