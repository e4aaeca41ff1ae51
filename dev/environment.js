import { DateTime } from 'luxon';
import { z } from 'zod';
import { NEW_YORK_ZONE } from '../domain/time.js';

const environmentSchema = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  DATA_DIR: z.string().optional(),
  SANDBOX_MODE: z.enum(['live', 'manual'], 'must be live or manual').default('live'),
  SANDBOX_NOW: z
    .string()
    .transform((text) => DateTime.fromISO(text, { zone: NEW_YORK_ZONE }).toMillis())
    .pipe(z.number('must be an ISO 8601 time, such as 2027-01-07T15:00:00Z'))
    .optional(),
  SANDBOX_HISTORY: z.string().optional(),
});

/** Reads the variables of `npm run dev`. An empty variable counts as unset. */
export function readEnvironment(variables) {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Error(`${path[0]} ${message}, but is "${variables[path[0]]}".`);
}
