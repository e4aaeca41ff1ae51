import { api } from './api.js';

const TAGS_BY_KIND = { order: 'Orders', transfer: 'Transfers', schedule: 'Transfers' };

const getKindTags = (_result, _error, { kind }) => [TAGS_BY_KIND[kind], 'Balances'];

/** Requests that must take effect at most once. `kind` is 'order', 'transfer' or 'schedule'. */
const submissionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendSubmission: build.mutation({
      query: ({ kind, key, request }) => ({
        url: `/${kind}s`,
        method: 'POST',
        headers: { 'Idempotency-Key': key },
        body: request,
      }),
      invalidatesTags: getKindTags,
    }),
    // A 404 means that the request never arrived.
    getSubmittedRecord: build.query({
      query: ({ kind, key }) => `/${kind}-submissions/${key}`,
      providesTags: getKindTags,
    }),
    revokeSubmission: build.mutation({
      query: ({ kind, key }) => ({ url: `/${kind}-submissions/${key}`, method: 'DELETE' }),
      invalidatesTags: getKindTags,
    }),
  }),
});

export const {
  useSendSubmissionMutation,
  useGetSubmittedRecordQuery,
  useRevokeSubmissionMutation,
} = submissionsApi;
