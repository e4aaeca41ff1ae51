import { isLessonComplete, mergePlayedRanges, sumPlayedSeconds } from '../../domain/lessons.js';
import { getNowIso } from '../clock.js';
import { requireFound } from '../http/errors.js';
import { findLesson } from './lessons.js';

const NO_PROGRESS = { positionSec: 0, playedRangesJson: '[]', completed: 0, updatedAt: null };

function readProgressRow({ db }, userId, lessonId) {
  return (
    db.get('SELECT * FROM lesson_progress WHERE lessonId = ? AND userId = ?', lessonId, userId) ??
    NO_PROGRESS
  );
}

/** Positions are clipped to durationSec, which staff may have shortened since they were saved. */
export function getProgress(context, userId, { id: lessonId, durationSec }) {
  const row = readProgressRow(context, userId, lessonId);
  return {
    userId,
    lessonId,
    positionSec: Math.min(row.positionSec, durationSec),
    playedSec: sumPlayedSeconds(mergePlayedRanges(JSON.parse(row.playedRangesJson), durationSec)),
    completed: row.completed === 1,
    updatedAt: row.updatedAt,
  };
}

/** Inside a write, stores the position and adds `playedRanges` to those already stored. */
export function saveProgress(context, userId, { lessonId, positionSec, playedRanges }) {
  const lesson = findLesson(context, lessonId);
  requireFound(lesson?.published, 'lesson');
  const row = readProgressRow(context, userId, lessonId);
  const mergedRanges = mergePlayedRanges(
    [...JSON.parse(row.playedRangesJson), ...playedRanges],
    lesson.durationSec,
  );
  context.db.run(
    `REPLACE INTO lesson_progress
     VALUES (:userId, :lessonId, :positionSec, :playedRangesJson, :completed, :updatedAt)`,
    {
      userId,
      lessonId,
      positionSec: Math.min(positionSec, lesson.durationSec),
      playedRangesJson: JSON.stringify(mergedRanges),
      completed: Number(row.completed === 1 || isLessonComplete(mergedRanges, lesson.durationSec)),
      updatedAt: getNowIso(context),
    },
  );
  return getProgress(context, userId, lesson);
}
