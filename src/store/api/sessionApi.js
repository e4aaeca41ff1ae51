import { api } from './api.js';

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    signOut: build.mutation({ query: () => ({ url: '/auth/logout', method: 'POST' }) }),
    extendSession: build.mutation({ query: () => '/me' }),
    getProfile: build.query({ query: () => '/me', providesTags: ['Profile'] }),
  }),
});

export const { useGetProfileQuery } = sessionApi;
