import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { DAY_MS, toIsoTime } from '../../domain/time.js';

/** A seeded random walk of daily bars on consecutive dates, the last of which is `lastDate`. */
export function createRandomBars({ seed, barCount, lastDate = '2027-01-06' }) {
  const generator = xoroshiro128plus(seed);
  const getRandom = () => uniformFloat64(generator);
  let close = 100;
  return Array.from({ length: barCount }, (_, index) => {
    const open = close * (1 + 0.01 * (getRandom() - 0.5));
    close = open * (1 + 0.05 * (getRandom() - 0.5));
    return {
      date: toIsoTime(Date.parse(lastDate) - (barCount - 1 - index) * DAY_MS).slice(0, 10),
      open: open.toFixed(4),
      high: (Math.max(open, close) * (1 + 0.01 * getRandom())).toFixed(4),
      low: (Math.min(open, close) * (1 - 0.01 * getRandom())).toFixed(4),
      close: close.toFixed(4),
      volume: Math.round(1e6 * (1 + getRandom())),
    };
  });
}
