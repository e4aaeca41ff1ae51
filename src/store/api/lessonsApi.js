import { api } from './api.js';
import { createFullListQuery } from './paging.js';

function updateCachedProgress(lessonId, changes) {
  return api.util.updateQueryData('getLessons', undefined, (lessons) => {
    const lesson = lessons.find(({ id }) => id === lessonId);
    if (lesson) Object.assign(lesson.progress, changes);
  });
}

export const lessonsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLessons: build.query({
      queryFn: createFullListQuery(() => ({ url: '/lessons' })),
      providesTags: ['Lessons'],
    }),

    saveLessonProgress: build.mutation({
      query: (body) => ({ url: '/lesson-progress', method: 'PUT', body }),
      async onQueryStarted({ lessonId, positionSec }, { dispatch, queryFulfilled }) {
        // Ahead of the reply, so that a lesson reopened at once resumes at this position.
        dispatch(updateCachedProgress(lessonId, { positionSec: Math.floor(positionSec) }));
        const reply = await queryFulfilled.catch(() => null);
        if (!reply) return;
        const { playedSec, completed, updatedAt } = reply.data;
        dispatch(updateCachedProgress(lessonId, { playedSec, completed, updatedAt }));
      },
    }),
  }),
});

export const { useGetLessonsQuery, useSaveLessonProgressMutation } = lessonsApi;
