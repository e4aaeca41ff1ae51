import { api } from './api.js';
import { createFullListQuery, createPagedQuery } from './paging.js';

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOpenOrders: build.query({
      queryFn: createFullListQuery(() => ({ url: '/orders', params: { state: 'open' } })),
      providesTags: ['Orders'],
    }),
    getOrders: build.infiniteQuery({ ...createPagedQuery('/orders'), providesTags: ['Orders'] }),
    getOrder: build.query({ query: (orderId) => `/orders/${orderId}`, providesTags: ['Orders'] }),
    cancelOrder: build.mutation({
      query: (orderId) => ({ url: `/orders/${orderId}`, method: 'DELETE' }),
      invalidatesTags: ['Orders', 'Balances'],
    }),
  }),
});

export const { useGetOpenOrdersQuery, useGetOrdersInfiniteQuery, useGetOrderQuery } = ordersApi;
