import { z } from 'zod';
import { DEFAULT_IRA_LIMITS } from '../domain/ira.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function parseJson(text, parseContext) {
  try {
    return JSON.parse(text);
  } catch {
    parseContext.addIssue('is not valid JSON');
    return z.NEVER;
  }
}

// The partner receives SSNs and bank numbers.
function isPrivateChannel(url) {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}

const iraLimitsSchema = z.record(
  z.string().regex(/^\d{4}$/),
  z.object({ standardCents: z.int().positive(), age50Cents: z.int().positive() }),
);

const environmentSchema = z.object({
  DATABASE_PATH: z.string(),
  PARTNER_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine(isPrivateChannel, 'must use https unless it is on loopback'),
  PARTNER_API_KEY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SUPPORT_EMAIL: z.email(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  IRA_LIMITS: z.string().transform(parseJson).pipe(iraLimitsSchema).default({}),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const SETTING_NAMES = Object.keys(environmentSchema.shape);

/** Reads the settings from environment variables, or throws an error that names each bad one. */
export function readSettings(environment) {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const { data: variables, error } = environmentSchema.safeParse(nonEmptyVariables, {
    error: (issue) => (issue.input === undefined ? 'is missing' : 'is not valid'),
  });
  if (error) {
    const problems = error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
    throw new Error(['Settings are incomplete. See .env.example.', ...problems].join('\n'));
  }
  return {
    databasePath: variables.DATABASE_PATH,
    partner: { baseUrl: variables.PARTNER_URL, apiKey: variables.PARTNER_API_KEY },
    mail: { url: variables.SMTP_URL, from: variables.MAIL_FROM },
    supportEmail: variables.SUPPORT_EMAIL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    iraLimits: { ...DEFAULT_IRA_LIMITS, ...variables.IRA_LIMITS },
    logLevel: variables.LOG_LEVEL,
  };
}
