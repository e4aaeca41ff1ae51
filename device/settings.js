/* global process */
// Babel replaces these with the values that bundleSettings.cjs has validated.
export const API_URL = process.env.APP_API_URL;
export const SENTRY_DSN = process.env.APP_SENTRY_DSN;
