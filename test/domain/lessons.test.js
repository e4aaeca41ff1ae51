import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { lessonSchema, mergePlayedRanges, sumPlayedSeconds } from '../../domain/lessons.js';
import { advancePlayback } from '../../domain/playback.js';

describe('a video URL', () => {
  const isAccepted = (url) => lessonSchema.shape.videoUrl.safeParse(url).success;

  for (const url of ['https://videos.example/a.mp4', ' /videos/a.mp4 ']) {
    test(`may be "${url}"`, () => assert.equal(isAccepted(url), true));
  }
  for (const url of [
    'http://videos.example/a.mp4',
    '//videos.example/a',
    '/\\videos.example',
    'a.mp4',
    'https://',
    '',
  ]) {
    test(`may not be "${url}"`, () => assert.equal(isAccepted(url), false));
  }
});

test('merged ranges count each played second of the video once', () => {
  const rangeArbitrary = fc
    .tuple(fc.nat(110), fc.nat(20))
    .map(([startSec, lengthSec]) => [startSec, startSec + lengthSec]);
  const property = fc.property(fc.array(rangeArbitrary), (ranges) => {
    const expectedCount = [...Array(100).keys()].filter((second) =>
      ranges.some(([startSec, endSec]) => startSec <= second && second < endSec),
    ).length;
    assert.equal(sumPlayedSeconds(mergePlayedRanges(ranges, 100)), expectedCount);
  });
  fc.assert(property, { seed: 12 });
});

describe('advancePlayback', () => {
  const play = (positions) =>
    positions.reduce(advancePlayback, { positionSec: 0, playedRanges: [] });

  test('joins consecutive positions into one range', () => {
    assert.deepEqual(play([0.25, 0.5, 1.5]).playedRanges, [[0, 1.5]]);
  });

  test('leaves a gap for a seek forward', () => {
    assert.deepEqual(play([1, 95, 96]).playedRanges, [
      [0, 1],
      [95, 96],
    ]);
  });

  test('follows a seek back without losing what was played', () => {
    assert.deepEqual(play([1, 2, 0, 1]), { positionSec: 1, playedRanges: [[0, 2]] });
  });
});
