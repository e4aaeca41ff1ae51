import { createApi } from '@reduxjs/toolkit/query/react';
import { sendApiRequest } from './baseQuery.js';

// Every query provides one of these. 'Balances' is anything that changes when cash or units move.
const TAG_TYPES = [
  'Balances',
  'Orders',
  'Transfers',
  'Market',
  'Watchlist',
  'Alerts',
  'Notices',
  'Profile',
  'Retirement',
  'Lessons',
];

/** Each area adds its endpoints with api.injectEndpoints(). */
export const api = createApi({
  baseQuery: sendApiRequest,
  tagTypes: TAG_TYPES,
  keepUnusedDataFor: 15 * 60,
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});

export function refetchAllQueries() {
  return api.util.invalidateTags(TAG_TYPES);
}
