import { createPartner } from '../../dev/partner/createPartner.js';
import { findTradingTimeMs } from '../../dev/stack/clock.js';
import { createInvestor, createStaff } from '../../dev/stack/testUsers.js';
import { DAY_MS, getNewYorkDate } from '../../domain/time.js';
import { ACCOUNTS_PER_SLICE } from '../../server/monthEnd/processRuns.js';
import { createAccount } from './model/accounts.js';
import { parsePrice } from './model/fixedPoint.js';
import { createAsset, createModel } from './model/model.js';
import { createPartnerLink } from './partnerLink.js';
import { createServerDriver } from './serverDriver.js';
import { exchangeMessages } from './steps/linkSteps.js';

const FIRST_START_MS = Date.parse('2026-01-02T15:00:00Z');
const START_PRICES = {
  INTC: '30.00417293',
  'BRK.A': '61.20938117',
  BTC: '1.08310771',
  'BTC-USD': '96412.57',
  'SHIB-USD': '0.00001234',
};

// Every investor suffers the link's faults. `getsBadFills` adds fills that staff must judge.
const INVESTOR_PROFILES = [
  { maxDepositCents: 300_00, iraTypes: [], getsBadFills: false },
  { maxDepositCents: 12_000_00, iraTypes: [], getsBadFills: true },
  { maxDepositCents: 4_000_00, iraTypes: ['roth_ira', 'trad_ira'], getsBadFills: false },
  { maxDepositCents: 300_00, iraTypes: [], getsBadFills: true },
];

function createUser({ server, partner }) {
  return createInvestor({ context: server.getContext(), partner: partner.controls });
}

async function addInvestor(round, profile) {
  const { userId, accountId } = await createUser(round);
  const investor = { ...profile, userId, role: 'investor', transfers: [] };
  investor.accounts = [createAccount({ id: accountId, type: 'individual', investor })];
  for (const type of profile.iraTypes) {
    const reply = await round.server.sendRequest(investor, 'POST', '/accounts', { body: { type } });
    investor.accounts.push(createAccount({ id: reply.record.id, type, investor }));
  }
  round.model.accounts.push(...investor.accounts);
}

/** Starts a server, a partner and a model with empty books, on a random day of two years. */
export async function startRound({ random, countOutcome }) {
  const startMs = findTradingTimeMs(FIRST_START_MS + random.pickInteger(0, 730) * DAY_MS);
  const model = createModel({ nowMs: startMs, countOutcome });
  const clock = { now: () => model.nowMs };
  const symbols = Object.keys(START_PRICES);
  const partner = createPartner({ clock, symbols, historyFrom: getNewYorkDate(startMs) });
  const link = createPartnerLink(partner.contract, {
    onCommandSent({ type, orderId, transferId }) {
      if (type === 'order.place') model.orders.get(orderId).mayHaveBeenSent = true;
      if (type === 'transfer.create') model.transfers.get(transferId).mayHaveBeenSent = true;
    },
  });
  const server = createServerDriver({ clock, partner: link.client });
  const staff = { ...(await createStaff({ context: server.getContext() })), role: 'staff' };
  const round = { random, countOutcome, model, partner, link, server, staff, submissions: [] };

  for (const listing of partner.contract.listAssets().assets) {
    const price = START_PRICES[listing.symbol];
    partner.controls.publishQuote({ symbol: listing.symbol, price });
    model.assets.push(createAsset(listing, parsePrice(price)));
  }
  await server.runJob('read-quotes');

  for (const profile of INVESTOR_PROFILES) {
    await addInvestor(round, profile);
    // Idle accounts spread the active ones over several slices of a month-end run.
    for (let count = 0; count < ACCOUNTS_PER_SLICE / 2; count += 1) await createUser(round);
  }
  await exchangeMessages(round);
  return round;
}
