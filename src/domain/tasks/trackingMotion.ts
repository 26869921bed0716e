import { getItemAt } from '@/core/array';
import { clamp, getDistance, interpolateLinear, type Point } from '@/core/math';
import type { Random } from '@/core/random';

// Lengths are in arena widths, so that every phone poses the same task. Angles are in radians.

export const DOT_DIAMETER = 0.12;
const DOT_RADIUS = DOT_DIAMETER / 2;

const STEPS_PER_SECOND = 60;
/** 1440° a second, which only a head-on approach needs. */
const MAX_TURN_PER_STEP = (8 * Math.PI) / STEPS_PER_SECOND;
const MAX_WANDER_PER_STEP = 0.025;
const WANDER_CHANGE_PER_STEP = 0.005;
/** A dot starts to steer when it is this many steps of travel from another dot or a wall. */
const AVOIDANCE_STEP_COUNT = 12;
const REPULSION_STRENGTH = 10;
/** The share of the desired turn that one step makes. Lower values give rounder curves. */
const STEERING_GAIN = 0.16;
const START_CLEARANCE = 0.07;

/** The centre of one dot at each step. */
export type DotPath = readonly Point[];

export interface MotionParameters {
  dotCount: number;
  /** Arena widths a second. */
  speed: number;
  motionMs: number;
}

interface Dot extends Point {
  heading: number;
  /** Turn per step while nothing is near. */
  wander: number;
}

function placeDots(random: Random, dotCount: number): Dot[] {
  const margin = DOT_RADIUS + START_CLEARANCE;
  const dots: Dot[] = [];
  // Random placement can leave no room for the last dots, so the number of tries is bounded.
  for (let attemptCount = 0; attemptCount < 50 * dotCount; attemptCount += 1) {
    const point = {
      x: random.drawFloat(margin, 1 - margin),
      y: random.drawFloat(margin, 1 - margin),
    };
    if (dots.every((dot) => getDistance(dot, point) >= DOT_DIAMETER + START_CLEARANCE)) {
      dots.push({ ...point, heading: random.drawFloat(0, 2 * Math.PI), wander: 0 });
    }
    if (dots.length === dotCount) return dots;
  }
  return placeDots(random, dotCount);
}

/** Returns the summed push of the walls and the other dots, or null if `dot` overlaps one. */
function getRepulsion(dot: Dot, dots: readonly Dot[], range: number): Point | null {
  if (Math.min(dot.x, dot.y, 1 - dot.x, 1 - dot.y) < DOT_RADIUS) return null;
  const getForce = (gap: number): number =>
    gap < range ? REPULSION_STRENGTH * (1 - gap / range) ** 2 : 0;

  let x = getForce(dot.x - DOT_RADIUS) - getForce(1 - DOT_RADIUS - dot.x);
  let y = getForce(dot.y - DOT_RADIUS) - getForce(1 - DOT_RADIUS - dot.y);
  for (const other of dots) {
    if (other === dot) continue;
    const distance = getDistance(dot, other);
    if (distance < DOT_DIAMETER) return null;
    const force = getForce(distance - DOT_DIAMETER) / distance;
    x += (dot.x - other.x) * force;
    y += (dot.y - other.y) * force;
  }
  return { x, y };
}

function moveDot(dot: Dot, repulsion: Point, stepLength: number, random: Random): Dot {
  const wanderChange = random.drawFloat(-WANDER_CHANGE_PER_STEP, WANDER_CHANGE_PER_STEP);
  const wander = clamp(dot.wander + wanderChange, -MAX_WANDER_PER_STEP, MAX_WANDER_PER_STEP);
  const forwardForce = repulsion.x * Math.cos(dot.heading) + repulsion.y * Math.sin(dot.heading);
  const sidewaysForce = repulsion.y * Math.cos(dot.heading) - repulsion.x * Math.sin(dot.heading);
  const turn = wander + STEERING_GAIN * Math.atan2(sidewaysForce, 1 + forwardForce);
  const heading = dot.heading + clamp(turn, -MAX_TURN_PER_STEP, MAX_TURN_PER_STEP);
  return {
    x: dot.x + Math.cos(heading) * stepLength,
    y: dot.y + Math.sin(heading) * stepLength,
    heading,
    wander,
  };
}

/** Returns paths of constant speed that stay inside the arena and never overlap. */
export function createDotPaths(random: Random, parameters: MotionParameters): DotPath[] {
  const stepLength = parameters.speed / STEPS_PER_SECOND;
  const stepCount = Math.ceil((parameters.motionMs * STEPS_PER_SECOND) / 1000);
  let dots = placeDots(random, parameters.dotCount);
  const paths = dots.map((): Point[] => []);

  for (let step = 0; step <= stepCount; step += 1) {
    const movedDots: Dot[] = [];
    for (const [index, dot] of dots.entries()) {
      const repulsion = getRepulsion(dot, dots, stepLength * AVOIDANCE_STEP_COUNT);
      // Steering fails in a rare crowded corner; the whole simulation is then drawn again.
      if (!repulsion) return createDotPaths(random, parameters);
      getItemAt(paths, index).push({ x: dot.x, y: dot.y });
      movedDots.push(moveDot(dot, repulsion, stepLength, random));
    }
    dots = movedDots;
  }
  return paths;
}

/** Returns the position on `path` after `motionElapsedMs`, whatever the display's frame rate. */
export function getDotPosition(path: DotPath, motionElapsedMs: number): Point {
  'worklet';
  const step = clamp((motionElapsedMs * STEPS_PER_SECOND) / 1000, 0, path.length - 1);
  const from = getItemAt(path, Math.floor(step));
  const to = getItemAt(path, Math.ceil(step));
  return {
    x: interpolateLinear(from.x, to.x, step % 1),
    y: interpolateLinear(from.y, to.y, step % 1),
  };
}
