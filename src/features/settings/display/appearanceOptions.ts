import type { IconName } from '@/components/Icon';
import type { Appearance } from '@/domain/settings';

export const APPEARANCE_OPTIONS: Record<Appearance, { label: string; icon: IconName }> = {
  system: { label: 'System', icon: 'phone-portrait-outline' },
  light: { label: 'Light', icon: 'sunny-outline' },
  dark: { label: 'Dark', icon: 'moon-outline' },
};
