import { quotesReceived } from '../quotesSlice.js';
import { api } from './api.js';
import { createFullListQuery } from './paging.js';

const fetchAllQuotes = createFullListQuery(() => ({ url: '/quotes' }));

export const marketApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMarket: build.query({ query: () => '/market', providesTags: ['Market'] }),

    getAssets: build.query({
      queryFn: createFullListQuery(() => ({ url: '/assets' })),
      providesTags: ['Market'],
    }),

    // The snapshot goes to the quotes slice, where socket updates are merged with it.
    loadQuotes: build.query({
      async queryFn(arg, queryApi, ...rest) {
        const { data, error } = await fetchAllQuotes(arg, queryApi, ...rest);
        if (error) return { error };
        queryApi.dispatch(quotesReceived(data));
        return { data: null };
      },
      providesTags: ['Market'],
    }),

    getAssetChart: build.query({
      query: ({ symbol, range }) => ({ url: `/assets/${symbol}/chart`, params: { range } }),
      providesTags: ['Market'],
    }),

    getAssetStats: build.query({
      query: (symbol) => `/assets/${symbol}/stats`,
      providesTags: ['Market'],
    }),

    getWatchlist: build.query({
      query: () => '/watchlist',
      transformResponse: ({ items }) => items.map(({ symbol }) => symbol),
      providesTags: ['Watchlist'],
    }),

    setWatched: build.mutation({
      query: ({ symbol, isWatched }) => ({
        url: `/watchlist/${symbol}`,
        method: isWatched ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: ['Watchlist'],
    }),
  }),
});

export const {
  useGetAssetsQuery,
  useGetAssetChartQuery,
  useGetAssetStatsQuery,
  useGetWatchlistQuery,
  useSetWatchedMutation,
} = marketApi;
