import { api } from './api.js';
import { createFullListQuery, createPagedQuery } from './paging.js';

export function getStatementPath({ accountId, period }) {
  return `/accounts/${accountId}/statements/${period}`;
}

const statementsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getStatements: build.query({
      queryFn: createFullListQuery((accountId) => ({ url: `/accounts/${accountId}/statements` })),
      providesTags: ['Balances'],
    }),
    getStatement: build.query({ query: getStatementPath, providesTags: ['Balances'] }),
    getStatementEntries: build.infiniteQuery({
      infiniteQueryOptions: createPagedQuery().infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `${getStatementPath(queryArg)}/entries`,
        params: { cursor: pageParam ?? undefined },
      }),
      providesTags: ['Balances'],
    }),
  }),
});

export const { useGetStatementsQuery, useGetStatementQuery, useGetStatementEntriesInfiniteQuery } =
  statementsApi;
