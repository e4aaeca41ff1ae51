import { api } from './api.js';

const dashboardApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDashboard: build.query({ query: () => '/dashboard', providesTags: ['Balances', 'Orders'] }),
    getPortfolioChart: build.query({
      query: (range) => ({ url: '/dashboard/chart', params: { range } }),
      providesTags: ['Balances'],
    }),
  }),
});

export const { useGetDashboardQuery, useGetPortfolioChartQuery } = dashboardApi;
