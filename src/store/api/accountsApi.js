import { api } from './api.js';
import { createFullListQuery, createPagedQuery } from './paging.js';

const getPositionPath = ({ accountId, symbol }) => `/accounts/${accountId}/holdings/${symbol}`;

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAccounts: build.query({
      query: () => '/accounts',
      transformResponse: ({ items }) => items,
      providesTags: ['Balances'],
    }),
    getCashBreakdown: build.query({
      query: (accountId) => `/accounts/${accountId}/cash`,
      providesTags: ['Balances', 'Orders'],
    }),
    getHoldings: build.query({
      queryFn: createFullListQuery(() => ({ url: '/holdings' })),
      providesTags: ['Balances'],
    }),
    getPosition: build.query({ query: getPositionPath, providesTags: ['Balances'] }),
    getLots: build.query({
      queryFn: createFullListQuery((position) => ({ url: `${getPositionPath(position)}/lots` })),
      providesTags: ['Balances'],
    }),
    getActivity: build.infiniteQuery({
      ...createPagedQuery('/activity'),
      providesTags: ['Balances'],
    }),
  }),
});

export const {
  useGetAccountsQuery,
  useGetCashBreakdownQuery,
  useGetHoldingsQuery,
  useGetPositionQuery,
  useGetLotsQuery,
  useGetActivityInfiniteQuery,
} = accountsApi;
