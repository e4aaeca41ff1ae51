import { api } from './api.js';
import { createPagedQuery } from './paging.js';

function createListQuery(url) {
  return { query: () => url, transformResponse: ({ items }) => items, providesTags: ['Transfers'] };
}

function createIdempotentPost(url) {
  return ({ key, request }) => ({
    url,
    method: 'POST',
    headers: { 'Idempotency-Key': key },
    body: request,
  });
}

export const transfersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBankLinks: build.query(createListQuery('/bank-links')),
    getSchedules: build.query(createListQuery('/schedules')),
    getIraContributions: build.query(createListQuery('/ira-contributions')),
    getTransfers: build.infiniteQuery({
      ...createPagedQuery('/transfers'),
      providesTags: ['Transfers'],
    }),
    /** `kind` is 'transfer' or 'schedule'. A 404 means that the request never arrived. */
    getSubmittedTransfer: build.query({
      query: ({ kind, key }) => `/${kind}-submissions/${key}`,
      providesTags: ['Transfers'],
    }),
    revokeSubmission: build.mutation({
      query: (key) => ({ url: `/transfer-submissions/${key}`, method: 'DELETE' }),
      invalidatesTags: ['Transfers'],
    }),
    createTransfer: build.mutation({
      query: createIdempotentPost('/transfers'),
      invalidatesTags: ['Transfers', 'Balances'],
    }),
    createSchedule: build.mutation({
      query: createIdempotentPost('/schedules'),
      invalidatesTags: ['Transfers'],
    }),
    updateSchedule: build.mutation({
      query: ({ id, ...body }) => ({ url: `/schedules/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Transfers'],
    }),
    cancelSchedule: build.mutation({
      query: (scheduleId) => ({ url: `/schedules/${scheduleId}`, method: 'DELETE' }),
      invalidatesTags: ['Transfers'],
    }),
    removeBankLink: build.mutation({
      query: (bankLinkId) => ({ url: `/bank-links/${bankLinkId}`, method: 'DELETE' }),
      invalidatesTags: ['Transfers'],
    }),
  }),
});

export const {
  useGetBankLinksQuery,
  useGetSchedulesQuery,
  useGetIraContributionsQuery,
  useGetTransfersInfiniteQuery,
  useGetSubmittedTransferQuery,
  useRevokeSubmissionMutation,
  useCreateTransferMutation,
  useCreateScheduleMutation,
  useUpdateScheduleMutation,
  useCancelScheduleMutation,
  useRemoveBankLinkMutation,
} = transfersApi;
