import pino from 'pino';
import { createInvestor } from '../../dev/stack/testUsers.js';
import { createServer } from '../../server/app.js';
import { systemClock } from '../../server/clock.js';
import { openDatabase } from '../../server/db/database.js';
import { createSocketHub } from '../../server/live/socketHub.js';
import { createPartnerClient } from '../../server/partner/client.js';
import { readSettings } from '../../server/settings.js';

const CASH_CENTS = 10_000_000_00;

/** Writes the catalogue and funded investors into the database, before the server first starts. */
export async function createInvestors(services, investorCount) {
  const settings = readSettings(services.environment);
  const { context } = createServer({
    settings,
    db: openDatabase(settings.databasePath),
    partner: createPartnerClient(settings.partner),
    sockets: createSocketHub(),
    clock: systemClock,
    logger: pino({ level: 'error' }),
  });
  await context.scheduler.runJob('read-quotes');
  const sandbox = { context, partner: services.partner };
  const investors = [];
  while (investors.length < investorCount) {
    investors.push(await createInvestor(sandbox, { cashCents: CASH_CENTS }));
  }
  await context.partner.close();
  context.db.close();
  return investors;
}
