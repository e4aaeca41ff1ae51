import { api } from './api.js';

const getGoalPath = (accountId) => `/accounts/${accountId}/goal`;

export const retirementApi = api.injectEndpoints({
  endpoints: (build) => ({
    openAccount: build.mutation({
      query: (type) => ({ url: '/accounts', method: 'POST', body: { type } }),
      invalidatesTags: ['Balances'],
    }),
    getGoals: build.query({
      query: () => '/retirement-goals',
      transformResponse: ({ items }) => items,
      providesTags: ['Retirement'],
    }),
    saveGoal: build.mutation({
      query: ({ accountId, ...body }) => ({ url: getGoalPath(accountId), method: 'PUT', body }),
      invalidatesTags: ['Retirement'],
    }),
    deleteGoal: build.mutation({
      query: (accountId) => ({ url: getGoalPath(accountId), method: 'DELETE' }),
      invalidatesTags: ['Retirement'],
    }),
  }),
});

export const { useOpenAccountMutation, useGetGoalsQuery, useSaveGoalMutation } = retirementApi;
