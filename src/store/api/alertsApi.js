import { api } from './api.js';
import { createFullListQuery } from './paging.js';

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAlerts: build.query({
      queryFn: createFullListQuery(() => ({ url: '/alerts' })),
      providesTags: ['Alerts'],
    }),
    createAlert: build.mutation({
      query: (body) => ({ url: '/alerts', method: 'POST', body }),
      invalidatesTags: ['Alerts'],
    }),
    setAlertActive: build.mutation({
      query: ({ id, active }) => ({ url: `/alerts/${id}`, method: 'PATCH', body: { active } }),
      invalidatesTags: ['Alerts'],
    }),
    deleteAlert: build.mutation({
      query: (alertId) => ({ url: `/alerts/${alertId}`, method: 'DELETE' }),
      invalidatesTags: ['Alerts'],
    }),
  }),
});

export const { useGetAlertsQuery, useCreateAlertMutation, useSetAlertActiveMutation } = alertsApi;
