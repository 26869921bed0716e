import type { Point, Size } from '@/core/math';

/** A task's pads take this much of the bottom of its area, margins included. */
export const PAD_AREA_HEIGHT_PT = 174;

/** Returns whether `point` is on the pads of a task area of `size`. */
export function isInPadArea(point: Point, size: Size): boolean {
  return point.y >= size.height - PAD_AREA_HEIGHT_PT;
}
