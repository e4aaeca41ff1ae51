import { randomBytes } from 'node:crypto';
import { MINIMUM_AMOUNT_CENTS } from '../../domain/accounts.js';
import { memoize } from '../../domain/memoize.js';
import { openAccount } from '../../server/accounts/accounts.js';
import { hashPassword } from '../../server/auth/passwords.js';
import { createUser } from '../../server/auth/users.js';
import { getNowIso } from '../../server/clock.js';
import { createId } from '../../server/db/ids.js';
import { registerDevice } from '../../server/notices/devices.js';
import { createTransfer } from '../../server/transfers/createTransfer.js';
import { getInstitutionName } from '../partner/banks.js';
import { exchangeWithPartner } from './sync.js';

export const TEST_PASSWORD = 'every-cent-counts';

const ADDRESS = { line1: '48 Linden Street', city: 'Columbus', state: 'OH', postalCode: '43215' };
const BANK = { institutionName: getInstitutionName('123456780'), last4: '4821' };

// Hashing is slow by design, so every test user shares one hash.
const hashPasswordOnce = memoize(hashPassword);

function createEmail(role) {
  return `${role}-${randomBytes(6).toString('hex')}@truepenny.example`;
}

function insertApprovedInvestor(context, userId, profile) {
  const now = getNowIso(context);
  context.db.run(
    `UPDATE users SET kycState = 'approved', kycRevision = :revision, kycUpdatedAt = :now,
       brokerCustomerId = :brokerCustomerId, legalName = :legalName, dob = :dob, ssnLast4 = '4417',
       addressJson = :addressJson, employment = 'employed', riskTolerance = 'medium'
     WHERE id = :userId`,
    { ...profile, userId, now, addressJson: JSON.stringify(ADDRESS) },
  );
  const bankLinkId = createId();
  context.db.run(
    `INSERT INTO bank_links (id, userId, institutionName, last4, status, createdAt)
     VALUES (:bankLinkId, :userId, :institutionName, :last4, 'verified', :now)`,
    { ...BANK, bankLinkId, userId, now },
  );
  registerDevice(context, userId, { token: createId(), platform: 'ios' });
  const accountId = openAccount(context, userId, 'individual').id;
  return { userId, accountId, bankLinkId, token: context.sessions.createSession(userId) };
}

/** Creates a transfer through the server's own rules, and sends it to the partner. */
export async function requestTransfer(sandbox, { userId, accountId }, direction, amountCents) {
  const { context } = sandbox;
  const request = { accountId, direction, amountCents, taxYear: null, bankLinkId: null };
  const transfer = await context.db.write(() => createTransfer(context, userId, request));
  await exchangeWithPartner(sandbox);
  return transfer;
}

export async function settleTransfer(sandbox, investor, direction, amountCents) {
  const transfer = await requestTransfer(sandbox, investor, direction, amountCents);
  await sandbox.partner.completeTransfer({ transferId: transfer.id });
  await exchangeWithPartner(sandbox);
}

async function fundAccount(sandbox, investor, cashCents) {
  // A balance under the minimum deposit is reached by withdrawing the excess.
  const excessCents = Math.max(0, MINIMUM_AMOUNT_CENTS - cashCents);
  await settleTransfer(sandbox, investor, 'deposit', cashCents + excessCents);
  if (excessCents > 0) await settleTransfer(sandbox, investor, 'withdrawal', excessCents);
}

/** Makes an approved user with a verified bank and settled cash, whatever the partner's `kyc` is. */
export async function createInvestor(
  sandbox,
  {
    cashCents = 0,
    dob = '1990-04-12',
    legalName = 'Jordan Ellis',
    email = createEmail('investor'),
  } = {},
) {
  const { context, partner } = sandbox;
  const passwordHash = await hashPasswordOnce(TEST_PASSWORD);
  const user = await context.db.write(() => createUser(context, { email, passwordHash }));
  const decision = await partner.approveCustomer({ customerId: user.id });
  const investor = await context.db.write(() =>
    insertApprovedInvestor(context, user.id, { ...decision, legalName, dob }),
  );
  await exchangeWithPartner(sandbox);
  if (cashCents > 0) await fundAccount(sandbox, investor, cashCents);
  return { email, password: TEST_PASSWORD, ...investor };
}

export async function createStaff({ context }, { email = createEmail('staff') } = {}) {
  const passwordHash = await hashPasswordOnce(TEST_PASSWORD);
  return context.db.write(() => {
    const userId = createUser(context, { email, passwordHash, role: 'staff' }).id;
    return {
      email,
      password: TEST_PASSWORD,
      userId,
      token: context.sessions.createSession(userId),
    };
  });
}
