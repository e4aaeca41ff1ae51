import { MAGIC_INPUTS } from '../../../dev/partner/magicInputs.js';
import { openConsole } from '../support/opsConsole.js';
import { createLargeInvestor } from './largeInvestor.js';
import { createVisit, tapButtons } from './steps.js';

/** Opens the console's sign-in page, with a case in each queue. */
export async function openConsoleWithCases(page, stack) {
  const { accountId } = await createLargeInvestor(stack);
  const journal = { type: 'journal.post', journalId: 'unknown', accountId, amountCents: 7 };
  await stack.context.partner.sendCommands([journal]);
  const ops = await openConsole(page, stack);
  await stack.sandbox.post('/sync');
  await ops.staff.api.post('/ops/reconciliations');
  await stack.sandbox.post('/sync');
  await ops.createApplicant(MAGIC_INPUTS.rejectedSsn);
  await ops.createFillPastLimit();
  return ops;
}

function createPageVisit(pageLabel, expectedText, ...earlierSteps) {
  return createVisit(pageLabel, expectedText, ...earlierSteps, ({ ops }) =>
    ops.openPage(pageLabel),
  );
}

/** A page's `route` is its label in the sidebar. The steps also need `ops` in their context. */
export const OPS_VISITS = [
  createVisit('Sign in', 'Staff sign-in'),
  createVisit('Month end', 'March 2027', ({ ops }) => ops.signIn()),
  createPageVisit('KYC queue', 'Priya Raman'),
  createPageVisit('Reconciliation', 'Our books'),
  createVisit('Reconciliation', 'Resolve this difference?', tapButtons('Resolve')),
  createPageVisit('Set-aside events', 'Why it was set aside', tapButtons('Not now')),
  createVisit('Set-aside events', 'Book this event?', tapButtons('Book')),
  createPageVisit('Lessons', 'Market and limit orders', tapButtons('Not now')),
  createVisit('Lessons', 'Video address', tapButtons('New lesson')),
  createPageVisit('Staff log', 'Who did what'),
];
