import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { getItemAt } from './array';

const SEED_COUNT = 2 ** 32;

export interface Random {
  /** Returns a number from `min` (inclusive) to `max` (exclusive). */
  drawFloat: (min: number, max: number) => number;
  /** Returns an integer from `min` to `max`, both inclusive. */
  drawInteger: (min: number, max: number) => number;
  drawItem: <Item>(items: readonly Item[]) => Item;
  drawSeed: () => number;
  /** Returns a shuffled copy of `items`. */
  shuffleItems: <Item>(items: readonly Item[]) => Item[];
}

/** Creates a generator whose whole output is determined by the 32-bit `seed`. */
export function createRandom(seed: number): Random {
  // The xorshift generators start alike for small seeds; the Mersenne Twister does not.
  const generator = mersenne(seed);
  const drawInteger = (min: number, max: number): number => uniformInt(generator, min, max);

  return {
    drawFloat: (min, max) => min + uniformFloat64(generator) * (max - min),
    drawInteger,
    drawItem: (items) => getItemAt(items, drawInteger(0, items.length - 1)),
    drawSeed: () => drawInteger(0, SEED_COUNT - 1),
    shuffleItems: (items) => {
      const remainingItems = [...items];
      return items.flatMap(() =>
        remainingItems.splice(drawInteger(0, remainingItems.length - 1), 1),
      );
    },
  };
}
