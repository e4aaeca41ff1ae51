import { api } from './api.js';

export const protectionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProgramme: build.query({ query: () => '/programme', providesTags: ['Market'] }),
  }),
});

export const { useGetProgrammeQuery } = protectionApi;
