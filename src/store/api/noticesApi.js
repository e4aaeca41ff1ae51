import { api } from './api.js';
import { createPagedQuery } from './paging.js';

export const noticesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNotices: build.infiniteQuery({ ...createPagedQuery('/notices'), providesTags: ['Notices'] }),
    getInboxStatus: build.query({ query: () => '/notices/status', providesTags: ['Notices'] }),
    markNoticeRead: build.mutation({
      query: (noticeId) => ({ url: `/notices/${noticeId}/read`, method: 'POST' }),
      invalidatesTags: ['Notices'],
    }),
    markNoticesReadThrough: build.mutation({
      query: (throughId) => ({ url: '/notices/read', method: 'POST', body: { throughId } }),
      invalidatesTags: ['Notices'],
    }),
    getNoticeSettings: build.query({
      query: () => '/notice-settings',
      transformResponse: ({ items }) => items,
      providesTags: ['Profile'],
    }),
    updateNoticeSetting: build.mutation({
      query: ({ kind, ...body }) => ({ url: `/notice-settings/${kind}`, method: 'PATCH', body }),
      invalidatesTags: ['Profile'],
    }),
    registerDevice: build.mutation({
      // The app sends this by itself, so it must not extend the session.
      query: (body) => ({
        url: '/devices',
        method: 'POST',
        body,
        headers: { 'X-Background': '1' },
      }),
    }),
  }),
});

export const {
  useGetNoticesInfiniteQuery,
  useGetInboxStatusQuery,
  useMarkNoticeReadMutation,
  useMarkNoticesReadThroughMutation,
  useGetNoticeSettingsQuery,
  useUpdateNoticeSettingMutation,
} = noticesApi;
