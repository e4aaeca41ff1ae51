import { fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import { reachabilityChanged, serverTimeReceived } from '../connectionSlice.js';
import { sessionEnded } from '../sessionSlice.js';

const REQUEST_TIMEOUT_MS = 10_000;

const TIMEOUT_ERROR = { code: 'timeout', message: 'This is taking longer than it should.' };
const UNREACHABLE_ERROR = {
  code: 'unreachable',
  message: "We can't reach Truepenny. Check your connection.",
};
const UNEXPECTED_ERROR = { code: 'unexpected', message: 'Something went wrong on our side.' };

const sendRequest = fetchBaseQuery();

// Hermes reports an aborted fetch as a network failure, so the timeout is tracked here.
async function sendWithTimeout(request, queryApi) {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  const result = await sendRequest(request, { ...queryApi, signal: timeout.signal }, {});
  clearTimeout(timer);
  return { ...result, hasTimedOut: timeout.signal.aborted };
}

function describeFailure({ error, hasTimedOut }) {
  if (hasTimedOut) return TIMEOUT_ERROR;
  if (error.status === 'FETCH_ERROR') return UNREACHABLE_ERROR;
  return {
    ...UNEXPECTED_ERROR,
    ...error.data?.error,
    status: error.originalStatus ?? error.status,
  };
}

/**
 * Sends every API call. `args` is a path, or { url, method, params, body, headers }.
 * A failure is { code, message, status?, field? }, and its message is fit to show.
 * Only mutations extend the session, so polls and refetches cannot keep it alive.
 */
export async function sendApiRequest(args, queryApi) {
  const { dispatch, getState, extra, endpoint, type } = queryApi;
  const request = typeof args === 'string' ? { url: args } : args;
  const { token } = getState().session;
  const headers = {
    Authorization: token ? `Bearer ${token}` : undefined,
    'X-Background': type === 'query' ? '1' : undefined,
    ...request.headers,
  };
  const url = `${extra.services.apiUrl}/api${request.url}`;
  const result = await sendWithTimeout({ ...request, url, headers }, queryApi);

  const serverTime = result.meta?.response?.headers.get('X-Server-Time');
  if (serverTime) dispatch(serverTimeReceived(serverTime));
  // A proxy's error page has neither our header nor our error body, so it counts as unreachable.
  const isApiReply = Boolean(serverTime ?? result.error?.data?.error?.code);
  if (!result.hasTimedOut) dispatch(reachabilityChanged(isApiReply));
  if (!result.error) return { data: result.data };

  const error = describeFailure(result);
  extra.services.crashReporter.recordFailedCall({ endpoint, status: error.status ?? error.code });
  const { session } = getState();
  const isCurrentSession = token !== null && token === session.token && !session.isRotatingToken;
  if (error.status === 401 && isCurrentSession) dispatch(sessionEnded('expired'));
  return { error };
}
