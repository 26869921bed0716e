export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tile: 14, card: 20, hero: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export const gradients = {
  immersive: ['#1A1B40', '#090A18'],
  hero: ['#4640C4', '#221F63', '#141436'],
  ring: ['#9592FF', '#38C8F8'],
  ringOnHero: ['#FFFFFF', '#96E3FF'],
  ringPaused: ['#FBC34A', '#F59E0B'],
} as const;

/** Returns the `#RRGGBB` colour `hexColor` with `opacity` (0–1) as its alpha channel. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
