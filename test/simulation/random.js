import { uniformBigInt } from 'pure-rand/distribution/uniformBigInt';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Seeded random values. Every range includes both of its ends. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const pickInteger = (min, max) => uniformInt(generator, min, max);
  return {
    pickInteger,
    pickBigInt: (min, max) => uniformBigInt(generator, min, max),
    pickBoolean: (truePercent) => pickInteger(1, 100) <= truePercent,

    /** Returns undefined if `iterable` is empty. */
    pickItem(iterable) {
      const items = Array.isArray(iterable) ? iterable : [...iterable];
      return items.length === 0 ? undefined : items[pickInteger(0, items.length - 1)];
    },
  };
}
