import type { ColorName } from '@/theme/themes';

export const TONE_COLORS = {
  neutral: { container: 'surfaceVariant', content: 'textSecondary' },
  primary: { container: 'primaryContainer', content: 'primary' },
  success: { container: 'successContainer', content: 'success' },
  warning: { container: 'warningContainer', content: 'warning' },
  error: { container: 'errorContainer', content: 'error' },
} satisfies Record<string, Record<string, ColorName>>;

export type Tone = keyof typeof TONE_COLORS;
