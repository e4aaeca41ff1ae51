import { lessonProgressSchema, lessonSchema } from '../../domain/lessons.js';
import { createOffsetPage, offsetPageQuerySchema } from '../http/paging.js';
import { parseInput } from '../http/validation.js';
import {
  createLesson,
  deleteLesson,
  listLessons,
  serializeLesson,
  updateLesson,
} from './lessons.js';
import { getProgress, saveProgress } from './progress.js';

function addInvestorRoutes(context, router) {
  router.get('/lessons', ({ session, query }, response) => {
    const lessons = listLessons(context).filter((lesson) => lesson.published);
    response.json(
      createOffsetPage(lessons, parseInput(offsetPageQuerySchema, query), (lesson) => ({
        ...serializeLesson(lesson),
        progress: getProgress(context, session.userId, lesson),
      })),
    );
  });

  router.put('/lesson-progress', async ({ session, body }, response) => {
    const report = parseInput(lessonProgressSchema, body);
    response.json(await context.db.write(() => saveProgress(context, session.userId, report)));
  });
}

function addStaffRoutes(context, router) {
  router.get('/lessons', ({ query }, response) => {
    const page = parseInput(offsetPageQuerySchema, query);
    response.json(createOffsetPage(listLessons(context), page, serializeLesson));
  });

  router.post('/lessons', async ({ session, body }, response) => {
    const fields = parseInput(lessonSchema, body);
    const lesson = await context.db.write(() => createLesson(context, session.userId, fields));
    response.status(201).json(serializeLesson(lesson));
  });

  router.put('/lessons/:id', async ({ session, params, body }, response) => {
    const fields = parseInput(lessonSchema, body);
    const lesson = await context.db.write(() =>
      updateLesson(context, session.userId, params.id, fields),
    );
    response.json(serializeLesson(lesson));
  });

  router.delete('/lessons/:id', async ({ session, params }, response) => {
    const lesson = await context.db.write(() => deleteLesson(context, session.userId, params.id));
    response.json(serializeLesson(lesson));
  });
}

export function registerLessons(context, routers) {
  addInvestorRoutes(context, routers.investor);
  addStaffRoutes(context, routers.staff);
}
