import { setImmediate } from 'node:timers/promises';
import { Piscina } from 'piscina';
import { MINUTE_MS } from '../../domain/time.js';
import { findUser, serializeUser } from '../auth/users.js';
import { ApiError } from '../http/errors.js';
import { FIRST_PAGE_CURSOR, MAX_PAGE_SIZE } from '../http/paging.js';
import { getEntryPage } from './statements.js';

const MAX_QUEUED_EXPORT_COUNT = 50;

// The thread starts on first use, and an idle one does not keep the process alive.
const pdfPool = new Piscina({
  filename: new URL('./statementPdf.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: MINUTE_MS,
});

async function listAllEntries(context, statement) {
  const entries = [];
  let cursor = FIRST_PAGE_CURSOR;
  while (cursor) {
    const page = getEntryPage(context, statement, { cursor, limit: MAX_PAGE_SIZE });
    entries.push(...page.items);
    cursor = page.next;
    // Lets other requests run between pages.
    await setImmediate();
  }
  return entries;
}

/** Resolves to a Buffer with `statement` as a PDF. */
export async function exportStatement(context, userId, statement) {
  const holder = serializeUser(findUser(context, userId));
  const entries = await listAllEntries(context, statement);
  if (pdfPool.queueSize >= MAX_QUEUED_EXPORT_COUNT) {
    const message = "We're preparing a lot of statements. Try again in a minute.";
    throw new ApiError(429, { code: 'too_many_exports', message });
  }
  return Buffer.from(await pdfPool.run({ holder, statement, entries }));
}
