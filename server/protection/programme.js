import { HOUR_MS } from '../../domain/time.js';
import { getNowIso } from '../clock.js';

const PROGRAMME_MAX_AGE_MS = HOUR_MS;

/** Returns { banks, isSipcMember, asOf }, or null if the partner has never answered. */
export function findProgramme({ db }) {
  const row = db.get('SELECT * FROM partner_programme WHERE id = 1');
  return row ? { ...JSON.parse(row.programmeJson), asOf: row.asOf } : null;
}

export function storeProgramme(context, programme) {
  context.db.run(
    'REPLACE INTO partner_programme VALUES (1, ?, ?)',
    JSON.stringify(programme),
    getNowIso(context),
  );
}

export async function refreshProgrammeIfDue(context, { signal }) {
  const { db, partner, clock } = context;
  const stored = findProgramme(context);
  if (stored && clock.now() - Date.parse(stored.asOf) < PROGRAMME_MAX_AGE_MS) return;
  const programme = await partner.getProgramme({ signal });
  await db.write(() => storeProgramme(context, programme));
}
