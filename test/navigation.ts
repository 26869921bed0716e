import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime } from './clock';

/** Opens `href` over the current screen, as a deep link does while the app runs. */
export async function openLink(href: string) {
  act(() => router.push(href));
  await advanceTime(0);
}
