// The only settings that reach the phone bundle. The rest of .env belongs to the server.
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');
const { z } = require('zod');

const ENV_FILE_PATH = join(__dirname, '.env');

// `npm run dev` as each simulator sees it. 10.0.2.2 is the Android emulator's alias for the host.
const DEBUG_API_URLS = { android: 'http://10.0.2.2:3000', ios: 'http://localhost:3000' };

function createSettingsSchema(isRelease) {
  const originMessage = `must be ${isRelease ? 'an https' : 'an http or https'} origin, such as https://api.example.com`;
  return z.object({
    APP_API_URL: z
      .url({ protocol: isRelease ? /^https$/ : /^https?$/, error: originMessage, abort: true })
      .transform((text) => new URL(text))
      .refine((url) => url.href === `${url.origin}/`, originMessage)
      .transform((url) => url.origin),
    APP_SENTRY_DSN: z.url({ protocol: /^https$/, error: 'must be an https URL' }).nullable(),
  });
}

/** The variables of `envFilePath`, overridden by those of `environment`. */
function readVariables(envFilePath = ENV_FILE_PATH, environment = process.env) {
  const fileVariables = existsSync(envFilePath) ? parseEnv(readFileSync(envFilePath, 'utf8')) : {};
  const { APP_API_URL, APP_SENTRY_DSN } = { ...fileVariables, ...environment };
  return { APP_API_URL, APP_SENTRY_DSN };
}

/** Validates `variables` for one bundle. An empty variable counts as unset. */
function resolveBundleSettings(variables, { isRelease, platform }) {
  const defaultApiUrl = isRelease ? undefined : DEBUG_API_URLS[platform];
  const result = createSettingsSchema(isRelease).safeParse({
    APP_API_URL: variables.APP_API_URL || defaultApiUrl,
    APP_SENTRY_DSN: variables.APP_SENTRY_DSN || null,
  });
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Error(`${path[0]} ${message}. Set it in .env or in the environment.`);
}

module.exports = { readVariables, resolveBundleSettings };
