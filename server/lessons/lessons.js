import { createId } from '../db/ids.js';
import { requireFound } from '../http/errors.js';
import { recordStaffAction } from '../ops/auditLog.js';

export function serializeLesson(lesson) {
  return { ...lesson, published: lesson.published === 1 };
}

/** Basics before Advanced, each in the order that staff gave. */
export function listLessons({ db }) {
  return db.all(`SELECT * FROM lessons ORDER BY category = 'advanced', "order", id`);
}

export function findLesson({ db }, lessonId) {
  return db.get('SELECT * FROM lessons WHERE id = ?', lessonId);
}

function saveLesson({ db }, id, fields) {
  return db.get(
    `INSERT INTO lessons
     VALUES (:id, :title, :summary, :category, :videoUrl, :durationSec, :order, :published)
     ON CONFLICT DO UPDATE SET title = :title, summary = :summary, category = :category,
       videoUrl = :videoUrl, durationSec = :durationSec, "order" = :order, published = :published
     RETURNING *`,
    { ...fields, id, published: Number(fields.published) },
  );
}

function describeLesson({ title, published }) {
  return `the lesson "${title}" (${published ? 'published' : 'draft'})`;
}

export function createLesson(context, staffId, fields) {
  const lesson = saveLesson(context, createId(), fields);
  const description = `Added ${describeLesson(lesson)}`;
  recordStaffAction(context, { staffId, action: 'lesson_created', description });
  return lesson;
}

export function updateLesson(context, staffId, lessonId, fields) {
  requireFound(findLesson(context, lessonId), 'lesson');
  const lesson = saveLesson(context, lessonId, fields);
  const description = `Edited ${describeLesson(lesson)}`;
  recordStaffAction(context, { staffId, action: 'lesson_updated', description });
  return lesson;
}

export function deleteLesson(context, staffId, lessonId) {
  const lesson = context.db.get('DELETE FROM lessons WHERE id = ? RETURNING *', lessonId);
  const description = `Deleted ${describeLesson(requireFound(lesson, 'lesson'))}`;
  recordStaffAction(context, { staffId, action: 'lesson_deleted', description });
  return lesson;
}
