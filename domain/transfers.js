import { z } from 'zod';
import {
  checkAccountActive,
  checkMaximumAmount,
  checkMinimumAmount,
  checkNoDebt,
} from './accounts.js';
import { formatCents } from './formatNumber.js';
import { checkContributionRoom } from './ira.js';
import { centsSchema, idSchema } from './schemas.js';

export const transferRequestSchema = z.object({
  accountId: idSchema,
  direction: z.enum(['deposit', 'withdrawal'], 'Choose a deposit or a withdrawal'),
  amountCents: centsSchema,
  taxYear: z.int('Choose a tax year').nullable().default(null),
  bankLinkId: idSchema.nullable().default(null),
});

/** `contributions` is the tax year's { taxYear, roomCents } for an IRA, and null otherwise. */
export function checkDeposit({ account, amountCents, contributions }) {
  return (
    checkAccountActive(account) ??
    checkMinimumAmount(amountCents, 'amountCents') ??
    checkMaximumAmount(amountCents, 'amountCents') ??
    (contributions ? checkContributionRoom(amountCents, contributions) : null)
  );
}

function checkSettledCash(account, amountCents) {
  if (amountCents <= account.withdrawableCents) return null;
  const isUnsettled = amountCents <= account.cashAvailableCents;
  const limit = `You can withdraw up to ${formatCents(account.withdrawableCents)}.`;
  return {
    code: isUnsettled ? 'cash_unsettled' : 'insufficient_cash',
    message: isUnsettled ? `${limit} The rest is from sales that haven't settled yet.` : limit,
    field: 'amountCents',
  };
}

export function checkWithdrawal({ account, amountCents }) {
  return (
    checkAccountActive(account) ?? checkNoDebt(account) ?? checkSettledCash(account, amountCents)
  );
}
