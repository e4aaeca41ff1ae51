import { fileURLToPath } from 'node:url';
import { lessonSchema } from '../../domain/lessons.js';
import { createLesson } from '../../server/lessons/lessons.js';
import { ADVANCED_LESSONS } from './advanced.js';
import { BASICS_LESSONS } from './basics.js';

export const SLIDE_DURATION_SEC = 10;
export const VIDEO_DIRECTORY = fileURLToPath(new URL('./videos/', import.meta.url));
export const VIDEO_URL_PATH = '/videos';

/** After changing a lesson's slides, run `npm run lessons:build`. */
export const LESSONS = [
  ...BASICS_LESSONS.map((lesson) => ({ ...lesson, category: 'basics' })),
  ...ADVANCED_LESSONS.map((lesson) => ({ ...lesson, category: 'advanced' })),
];

/** A seed step, which tests also call with their stack. */
export function publishLessons({ context }, { staff }) {
  return context.db.write(() => {
    for (const [index, lesson] of LESSONS.entries()) {
      const fields = lessonSchema.parse({
        ...lesson,
        videoUrl: `${VIDEO_URL_PATH}/${lesson.slug}.mp4`,
        durationSec: lesson.slides.length * SLIDE_DURATION_SEC,
        order: index + 1,
        published: true,
      });
      createLesson(context, staff.userId, fields);
    }
  });
}
