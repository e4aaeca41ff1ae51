import { z } from 'zod';
import { idSchema } from './schemas.js';

export const LESSON_CATEGORY_LABELS = { basics: 'Basics', advanced: 'Advanced' };
export const LESSON_CATEGORIES = Object.keys(LESSON_CATEGORY_LABELS);
export const LESSON_CATEGORY_OPTIONS = LESSON_CATEGORIES.map((value) => ({
  value,
  label: LESSON_CATEGORY_LABELS[value],
}));
export const COMPLETION_PCT = 90;
export const MAX_PLAYED_RANGE_COUNT = 500;

const MAX_DURATION_SEC = 4 * 60 * 60;
// Browsers resolve "//host" and "/\host" to another origin, so neither counts as a path.
const SERVER_PATH_PATTERN = /^\/[^/\\\s][^\\\s]*$/;
const httpsUrlSchema = z.url().regex(/^https:\/\/\S+$/i);

function isVideoUrl(text) {
  return SERVER_PATH_PATTERN.test(text) || httpsUrlSchema.safeParse(text).success;
}

/** Accepts a number from the API, or its digits from a text field. */
function createWholeNumberSchema(min, max, message) {
  const parseDigits = (value) =>
    typeof value === 'string' && /^\s*\d+\s*$/.test(value) ? Number(value) : value;
  return z.preprocess(parseDigits, z.int(message).min(min, message).max(max, message));
}

export const lessonSchema = z.object({
  title: z
    .string('Enter a title')
    .trim()
    .min(1, 'Enter a title')
    .max(80, 'Use at most 80 characters'),
  summary: z.string().trim().max(300, 'Use at most 300 characters').default(''),
  category: z.enum(LESSON_CATEGORIES, 'Choose Basics or Advanced'),
  videoUrl: z
    .string("Enter the video's address")
    .trim()
    .max(2000, 'That address is too long')
    .refine(isVideoUrl, 'Use an https:// address, or a path on this server like /videos/intro.mp4'),
  durationSec: createWholeNumberSchema(
    1,
    MAX_DURATION_SEC,
    'Enter the length in whole seconds, from 1 to 14400',
  ),
  order: createWholeNumberSchema(0, 9999, 'Enter a whole number from 0 to 9999'),
  published: z.boolean('Choose whether the lesson is published').default(false),
});

const secondsSchema = z
  .number('A position must be a number of seconds')
  .nonnegative('A position cannot be negative')
  .transform((seconds) => Math.floor(seconds));

const playedRangeSchema = z
  .tuple([secondsSchema, secondsSchema])
  .refine(([startSec, endSec]) => startSec <= endSec, 'A played range cannot end before it starts');

export const lessonProgressSchema = z.object({
  lessonId: idSchema,
  positionSec: secondsSchema,
  playedRanges: z.array(playedRangeSchema).max(MAX_PLAYED_RANGE_COUNT).default([]),
});

/** The union of [startSec, endSec] ranges, sorted and clipped to `durationSec`. */
export function mergePlayedRanges(ranges, durationSec) {
  const sortedRanges = ranges
    .map(([startSec, endSec]) => [startSec, Math.min(endSec, durationSec)])
    .filter(([startSec, endSec]) => startSec < endSec)
    .sort(([firstStartSec], [secondStartSec]) => firstStartSec - secondStartSec);

  const mergedRanges = [];
  for (const [startSec, endSec] of sortedRanges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startSec <= lastRange[1]) lastRange[1] = Math.max(lastRange[1], endSec);
    else mergedRanges.push([startSec, endSec]);
  }
  return mergedRanges;
}

export function sumPlayedSeconds(mergedRanges) {
  return mergedRanges.reduce((totalSec, [startSec, endSec]) => totalSec + endSec - startSec, 0);
}

export function isLessonComplete(mergedRanges, durationSec) {
  return sumPlayedSeconds(mergedRanges) * 100 >= durationSec * COMPLETION_PCT;
}

export function resolveVideoUrl(videoUrl, serverOrigin) {
  return videoUrl.startsWith('/') ? serverOrigin + videoUrl : videoUrl;
}

/** "1:40" for 100 seconds. */
export function formatDuration(totalSec) {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}
