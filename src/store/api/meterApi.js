import { api } from './api.js';

export const meterApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMeterLabels: build.query({
      query: () => '/meter',
      transformResponse: ({ items }) =>
        Object.fromEntries(items.map(({ symbol, label }) => [symbol, label])),
      providesTags: ['Market'],
    }),
    getMeterScore: build.query({
      query: (symbol) => `/meter/${symbol}`,
      providesTags: ['Market'],
    }),
    // Too little history is an answer and not a failure, so its data is null.
    getBacktest: build.query({
      query: ({ symbol, range }) => ({
        url: `/backtest/${symbol}`,
        params: { range },
        validateStatus: (response, body) =>
          response.ok || body?.error?.code === 'not_enough_history',
      }),
      transformResponse: (body) => (body.error ? null : body),
      providesTags: ['Market'],
    }),
  }),
});

export const { useGetMeterLabelsQuery, useGetMeterScoreQuery, useGetBacktestQuery } = meterApi;
