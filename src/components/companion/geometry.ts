import type { Point } from '@/core/math';
import { MAX_CLARITY } from '@/domain/companion';

/** The companion is drawn in a square of this size, with the origin at its centre. */
export const CANVAS_SIZE = 200;

const HALO_COLOR = '#6C66FF';
const WHITE = '#FFFFFF';
const LOBES = [
  { color: '#8B6CFF', angleDegrees: -100 },
  { color: '#38C8F8', angleDegrees: 20 },
  { color: '#FF86BC', angleDegrees: 140 },
];
const RINGS = [
  { minClarity: 25, radius: 52, opacity: 0.34 },
  { minClarity: 50, radius: 66, opacity: 0.26 },
  { minClarity: 75, radius: 80, opacity: 0.16 },
];
const SATELLITES = [
  { orbitRadius: 52, angleDegrees: -40 },
  { orbitRadius: 66, angleDegrees: 160 },
  { orbitRadius: 80, angleDegrees: 65 },
];

/** A circle filled with a radial gradient of one colour. */
export interface Glow extends Point {
  radius: number;
  color: string;
  stops: { offset: number; opacity: number }[];
}

interface CompanionGeometry {
  /** In painting order. */
  glows: Glow[];
  rings: { radius: number; opacity: number }[];
}

function toPoint(distance: number, angleDegrees: number): Point {
  const angleRadians = (angleDegrees * Math.PI) / 180;
  return { x: distance * Math.cos(angleRadians), y: distance * Math.sin(angleRadians) };
}

/** Returns stops that go from `centerOpacity` through (`offset`, `opacity`) to transparent. */
function createStops(centerOpacity: number, offset: number, opacity: number): Glow['stops'] {
  return [
    { offset: 0, opacity: centerOpacity },
    { offset, opacity },
    { offset: 1, opacity: 0 },
  ];
}

export function getCompanionGeometry(clarity: number, milestoneCount: number): CompanionGeometry {
  const interpolate = (from: number, to: number): number =>
    from + ((to - from) * clarity) / MAX_CLARITY;
  const haloOpacity = interpolate(0.3, 0.62);
  const lobeOpacity = interpolate(0.55, 0.95);
  const coreOpacity = Math.min(1, interpolate(0.6, 1.3));

  const halo: Glow = {
    x: 0,
    y: 0,
    radius: 100,
    color: HALO_COLOR,
    stops: createStops(haloOpacity, 0.55, haloOpacity * 0.36),
  };
  const lobes = LOBES.map(({ color, angleDegrees }) => ({
    ...toPoint(interpolate(26, 12), angleDegrees),
    radius: interpolate(62, 48),
    color,
    stops: createStops(lobeOpacity, interpolate(0.4, 0.72), lobeOpacity * 0.55),
  }));
  const core: Glow = {
    x: 0,
    y: 0,
    radius: 36,
    color: WHITE,
    stops: [
      { offset: interpolate(0.12, 0.58), opacity: coreOpacity },
      { offset: interpolate(0.5, 0.72), opacity: coreOpacity * 0.35 },
      { offset: 1, opacity: 0 },
    ],
  };
  const satellites = SATELLITES.slice(0, milestoneCount).map(({ orbitRadius, angleDegrees }) => ({
    ...toPoint(orbitRadius, angleDegrees),
    radius: 8,
    color: WHITE,
    stops: [
      { offset: 0.28, opacity: 1 },
      { offset: 0.36, opacity: 0.28 },
      { offset: 1, opacity: 0 },
    ],
  }));

  return {
    glows: [halo, ...lobes, core, ...satellites],
    rings: RINGS.filter((ring) => clarity >= ring.minClarity),
  };
}
