import { MAX_PLAYED_RANGE_COUNT, mergePlayedRanges } from './lessons.js';

// Players report several positions a second, so a longer step forward is a seek.
const MAX_PLAYED_STEP_SEC = 2;

export function isPlayedStep(fromSec, toSec) {
  return toSec > fromSec && toSec - fromSec <= MAX_PLAYED_STEP_SEC;
}

/** Moves a { positionSec, playedRanges } to the next position that the player reports. */
export function advancePlayback({ positionSec, playedRanges }, nextPositionSec) {
  if (!isPlayedStep(positionSec, nextPositionSec)) {
    return { positionSec: nextPositionSec, playedRanges };
  }
  const ranges = mergePlayedRanges([...playedRanges, [positionSec, nextPositionSec]], Infinity);
  return { positionSec: nextPositionSec, playedRanges: ranges.slice(-MAX_PLAYED_RANGE_COUNT) };
}
