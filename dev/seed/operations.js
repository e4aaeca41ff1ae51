// Posted months for the seeded customers, and a case in each queue of the Ops console.
import { Decimal } from '../../domain/decimal.js';
import { RUN_KINDS, listFinishedPeriods } from '../../domain/monthEnd.js';
import { getNewYorkPeriod } from '../../domain/time.js';
import { createUser, findUser } from '../../server/auth/users.js';
import { applyKycDecision } from '../../server/kyc/kycDecision.js';
import { MONTH_END_JOB_NAME, startRun } from '../../server/monthEnd/runs.js';
import { MAGIC_INPUTS } from '../partner/magicInputs.js';
import { createInvestor } from '../stack/testUsers.js';
import { atEachMonthStart, atStart } from './seedTimes.js';
import { executeOrder, getCurrentPrice } from './trading.js';

/** Leaves the last finished month for the console. */
async function postPreviousMonth({ context, clock }, { staff }) {
  if (getNewYorkPeriod(clock.now()) === getNewYorkPeriod(clock.startMs)) return;
  const [period] = listFinishedPeriods(clock.now(), 1);
  await context.db.write(() => {
    for (const kind of RUN_KINDS) startRun(context, { period, kind, staffId: staff.userId });
  });
  await context.scheduler.runJob(MONTH_END_JOB_NAME);
}

function addApplicant({ email, legalName, dob, ssn }) {
  return async ({ context }, { investor }) => {
    const { db, partner } = context;
    const { passwordHash } = findUser(context, investor.userId);
    const { id } = await db.write(() => createUser(context, { email, passwordHash }));
    const decision = await partner.submitCustomer(id, { ssn });
    await db.write(() => {
      db.run(
        'UPDATE users SET legalName = ?, dob = ?, ssnLast4 = ?, brokerCustomerId = ? WHERE id = ?',
        ...[legalName, dob, ssn.slice(-4), decision.brokerCustomerId, id],
      );
      applyKycDecision(context, id, decision);
    });
  };
}

/** The fill is set aside, and until it is booked the books differ from the partner's. */
async function addFillPastLimit(sandbox) {
  const investor = await createInvestor(sandbox, {
    email: 'tomas@truepenny.example',
    legalName: 'Tomas Herrera',
    cashCents: 1000_00,
  });
  const limitPrice = Decimal(getCurrentPrice(sandbox, 'PFE')).round(2);
  await executeOrder(
    sandbox,
    investor,
    { symbol: 'PFE', side: 'buy', type: 'limit', quantity: '4', limitPrice: limitPrice.toString() },
    { price: limitPrice.plus('0.15').toString() },
  );
}

export const OPERATIONS_STEPS = [
  { when: atEachMonthStart, run: postPreviousMonth },
  {
    when: atStart,
    run: addApplicant({
      email: 'priya@truepenny.example',
      legalName: 'Priya Raman',
      dob: '1987-09-23',
      ssn: MAGIC_INPUTS.rejectedSsn,
    }),
  },
  {
    when: atStart,
    run: addApplicant({
      email: 'dale@truepenny.example',
      legalName: 'Dale Whitaker',
      dob: '1969-02-11',
      ssn: MAGIC_INPUTS.pendingSsn,
    }),
  },
  { when: atStart, run: addFillPastLimit },
];
