import { api } from './api.js';

const matchApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMatchStatus: build.query({ query: () => '/match', providesTags: ['Balances', 'Profile'] }),
    setLifeCover: build.mutation({
      query: (enrolled) => ({ url: '/match/life-cover', method: 'PUT', body: { enrolled } }),
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const { useGetMatchStatusQuery, useSetLifeCoverMutation } = matchApi;
