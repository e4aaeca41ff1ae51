import { MINUTE_MS } from './time.js';

export const SESSION_IDLE_TIMEOUT_MS = 15 * MINUTE_MS;
