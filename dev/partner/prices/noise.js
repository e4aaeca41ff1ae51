// Randomness that is addressed by index, so that any instant's price needs no earlier one.
import { hash } from 'node:crypto';

const SHORTEST_PERIOD_DAYS = 2 ** -16;
// Scales uniform values so that the octaves add up to a variance of 1 a day.
const OCTAVE_AMPLITUDE = Math.sqrt(3);

export function createSeed(text) {
  return hash('sha1', text, 'buffer').readInt32BE();
}

/** A value in [0, 1) that depends only on the integers `seed` and `index`. */
export function getUniform(seed, index) {
  let bits = seed ^ Math.imul(index, 0x9e3779b1);
  bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

/**
 * Returns a function of time in days that moves like a random walk with a variance of 1 a day,
 * at every scale from a second to `longestPeriodDays`. It sums octaves of value noise.
 * A power of two would align the octaves with daily bars, and correlate their returns.
 */
export function createRandomWalk(name, longestPeriodDays) {
  const octaves = [];
  for (let period = longestPeriodDays; period >= SHORTEST_PERIOD_DAYS; period /= 2) {
    const seed = createSeed(`${name}:${period}`);
    const amplitude = OCTAVE_AMPLITUDE * Math.sqrt(period);
    octaves.push({ seed, amplitude, frequency: 1 / period, phase: getUniform(seed, -1) });
  }

  return (timeDays) => {
    let total = 0;
    for (const { seed, amplitude, frequency, phase } of octaves) {
      const position = timeDays * frequency + phase;
      const index = Math.floor(position);
      const left = getUniform(seed, index);
      const right = getUniform(seed, index + 1);
      total += amplitude * (left + (right - left) * (position - index));
    }
    return total;
  };
}
