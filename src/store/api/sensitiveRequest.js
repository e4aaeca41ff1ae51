import { sendApiRequest } from './baseQuery.js';

/**
 * A thunk that posts a password, code, SSN or bank number, and resolves to { data } or { error }.
 * It bypasses RTK Query, whose actions carry a mutation's argument to middleware and dev tools.
 */
export function postSensitiveRequest(url, body) {
  return (dispatch, getState, extra) =>
    sendApiRequest(
      { url, method: 'POST', body },
      { dispatch, getState, extra, endpoint: url, type: 'mutation' },
    );
}
