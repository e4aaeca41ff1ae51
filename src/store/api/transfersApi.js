import { api } from './api.js';
import { createPagedQuery } from './paging.js';

function createListQuery(url) {
  return { query: () => url, transformResponse: ({ items }) => items, providesTags: ['Transfers'] };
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
  useUpdateScheduleMutation,
} = transfersApi;
