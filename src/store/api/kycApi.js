import { api } from './api.js';

export const kycApi = api.injectEndpoints({
  endpoints: (build) => ({
    getKycStatus: build.query({ query: () => '/kyc/status', providesTags: ['Profile'] }),
  }),
});

export const { useGetKycStatusQuery } = kycApi;
