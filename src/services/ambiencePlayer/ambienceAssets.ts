import brown from '@assets/ambience/brown.m4a';
import deepfield from '@assets/ambience/deepfield.m4a';
import rain from '@assets/ambience/rain.m4a';

import type { AmbienceSound } from './ambiencePlayer';

/** Each sound's bundled file, and its title in the system's media controls. */
export const AMBIENCE_ASSETS: Record<AmbienceSound, { assetId: number; title: string }> = {
  brown: { assetId: brown, title: 'Brown noise' },
  rain: { assetId: rain, title: 'Rain' },
  deepfield: { assetId: deepfield, title: 'Deep field' },
};
