import { SECOND_MS } from '../../domain/time.js';
import { api } from '../../src/store/api/api.js';
import { createPagedQuery } from '../../src/store/api/paging.js';

// One tag for everything: each action changes its queue, the sidebar's counts and the log.
const TAGS = ['Ops'];

/** Query options. Polls show what colleagues and background jobs have done. */
export const QUEUE_POLLING = { pollingInterval: 10 * SECOND_MS, refetchOnMountOrArgChange: true };
export const PROGRESS_POLLING = { ...QUEUE_POLLING, pollingInterval: SECOND_MS };

export const opsApi = api.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
  endpoints(build) {
    const defineQuery = (query) => build.query({ query, providesTags: TAGS });
    const defineList = (url) =>
      build.infiniteQuery({ ...createPagedQuery(url), providesTags: TAGS });
    const defineMutation = (buildRequest) =>
      build.mutation({
        query: (argument) => ({ method: 'POST', ...buildRequest(argument) }),
        invalidatesTags: TAGS,
      });

    return {
      getOpsSummary: defineQuery(() => '/ops/summary'),
      getStaffActions: defineList('/ops/staff-actions'),

      getMonthRuns: defineQuery((period) => `/ops/months/${period}`),
      getRuns: defineList('/ops/runs'),
      startRun: defineMutation((body) => ({ url: '/ops/runs', body })),
      startRunPreview: defineMutation((body) => ({ url: '/ops/run-previews', body })),

      getKycCases: defineList('/ops/kyc'),
      reviewKycCase: defineMutation((userId) => ({ url: `/ops/kyc/${userId}/review` })),
      reopenKycCase: defineMutation((userId) => ({ url: `/ops/kyc/${userId}/reopen` })),

      getLatestReconciliation: defineQuery(() => '/ops/reconciliations/latest'),
      startReconciliation: defineMutation(() => ({ url: '/ops/reconciliations' })),
      getDifferences: defineList('/ops/differences'),
      resolveDifference: defineMutation(({ id, ...body }) => ({
        url: `/ops/differences/${id}/resolve`,
        body,
      })),

      getSetAsideEvents: defineList('/ops/set-aside-events'),
      bookEvent: defineMutation((id) => ({ url: `/ops/set-aside-events/${id}/book` })),
      dismissEvent: defineMutation((id) => ({ url: `/ops/set-aside-events/${id}/dismiss` })),

      getEditableLessons: defineList('/ops/lessons'),
      saveLesson: defineMutation(({ id, ...body }) =>
        id ? { url: `/ops/lessons/${id}`, method: 'PUT', body } : { url: '/ops/lessons', body },
      ),
      deleteLesson: defineMutation((id) => ({ url: `/ops/lessons/${id}`, method: 'DELETE' })),
    };
  },
});

export function refetchOpsQueries() {
  return opsApi.util.invalidateTags(TAGS);
}
