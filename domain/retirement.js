import { z } from 'zod';
import { checkMaximumAmount, checkMinimumAmount, isIra } from './accounts.js';
import { formatCents } from './formatNumber.js';
import { MONTHLY_FEE_PCT } from './rates.js';
import { centsSchema, createDecimalSchema } from './schemas.js';
import { getNewYorkPeriod, getNewYorkYear, parseDate } from './time.js';
import { parseTypedAmount, parseTypedCents } from './typedAmount.js';

export const DEFAULT_RETURN_PCT = '7';
export const MAX_RETURN_PCT = 12;
const RETURN_DECIMALS = 2;
const MAX_GOAL_YEAR_COUNT = 70;
const YEAR_MESSAGE = 'Enter a year with four digits';

export const goalSchema = z.object({
  targetCents: centsSchema,
  targetYear: z.int(YEAR_MESSAGE),
  monthlyCents: z.int('Amount must be a whole number of cents').min(0, 'Amount cannot be negative'),
  assumedReturnPct: createDecimalSchema('Yearly return', RETURN_DECIMALS)
    .refine((text) => Number(text) <= MAX_RETURN_PCT, `Use a return from 0 to ${MAX_RETURN_PCT}%`)
    .default(DEFAULT_RETURN_PCT),
});

export function checkGoalAccount(account) {
  if (isIra(account)) return null;
  return { code: 'not_an_ira', message: 'Open an IRA to set a retirement goal.' };
}

function checkTargetYear(targetYear, nowMs) {
  const firstYear = getNewYorkYear(nowMs) + 1;
  const lastYear = firstYear + MAX_GOAL_YEAR_COUNT - 1;
  if (targetYear >= firstYear && targetYear <= lastYear) return null;
  const message = `Choose a year from ${firstYear} to ${lastYear}`;
  return { code: 'target_year_out_of_range', message, field: 'targetYear' };
}

export function getMonthlyLimitCents(yearlyLimitCents) {
  return Math.floor(yearlyLimitCents / 12);
}

// A projection must not count on deposits that would be refused.
function checkMonthlyAmount(monthlyCents, yearlyLimitCents) {
  const monthlyLimitCents = getMonthlyLimitCents(yearlyLimitCents);
  if (monthlyCents === 0) return null;
  if (monthlyCents <= monthlyLimitCents) return checkMinimumAmount(monthlyCents, 'monthlyCents');
  const message = `Your IRA limit allows up to ${formatCents(monthlyLimitCents)} a month`;
  return { code: 'ira_limit_exceeded', message, field: 'monthlyCents' };
}

export function listGoalRefusals(goal, { nowMs, yearlyLimitCents }) {
  return [
    checkMaximumAmount(goal.targetCents, 'targetCents'),
    checkTargetYear(goal.targetYear, nowMs),
    checkMonthlyAmount(goal.monthlyCents, yearlyLimitCents),
  ].filter(Boolean);
}

function addIssue(context, message) {
  context.addIssue(message);
  return z.NEVER;
}

const typedCentsSchema = z.string().transform((text, context) => {
  const { cents, error } = parseTypedCents(text);
  return error ? addIssue(context, error) : cents;
});

const typedYearSchema = z
  .string()
  .trim()
  .regex(/^\d{4}$/, YEAR_MESSAGE)
  .transform(Number);

const typedPercentSchema = z.string().transform((text, context) => {
  const numberText = text.replace(/%\s*$/, '');
  const { value, error } = parseTypedAmount(numberText, { maxDecimals: RETURN_DECIMALS });
  return error ? addIssue(context, error) : value;
});

function addCheck(schema, checkValue) {
  return schema.transform((value, context) => {
    const refusal = checkValue(value);
    return refusal ? addIssue(context, refusal.message) : value;
  });
}

/** Parses the goal form's text into a goal. Each field is checked independently. */
export function createGoalFormSchema({ nowMs, yearlyLimitCents }) {
  const { targetCents, assumedReturnPct } = goalSchema.shape;
  return z.object({
    targetCents: addCheck(typedCentsSchema.pipe(targetCents), checkMaximumAmount),
    targetYear: addCheck(typedYearSchema, (year) => checkTargetYear(year, nowMs)),
    monthlyCents: addCheck(typedCentsSchema, (cents) =>
      checkMonthlyAmount(cents, yearlyLimitCents),
    ),
    assumedReturnPct: typedPercentSchema.pipe(assumedReturnPct),
  });
}

// An estimate that is never booked, so floats are accurate enough.
function compoundMonthly({ savedCents, monthlyCents, monthCount }, monthlyGrowth) {
  let valueCents = savedCents;
  for (let monthIndex = 0; monthIndex < monthCount; monthIndex += 1) {
    valueCents = valueCents * monthlyGrowth + monthlyCents;
  }
  return Math.round(valueCents);
}

/**
 * Projects a goal to January 1 of its target year, with a contribution at the end of each month
 * from the current one. `assumedReturnPct` is an effective yearly rate.
 */
export function projectGoal(goal, { savedCents, nowMs }) {
  const { year, month } = parseDate(getNewYorkPeriod(nowMs));
  const monthCount = Math.max(0, (goal.targetYear - year) * 12 - (month - 1));
  const plan = { savedCents: Math.max(0, savedCents), monthlyCents: goal.monthlyCents, monthCount };
  const monthlyGrowth = (1 + Number(goal.assumedReturnPct) / 100) ** (1 / 12);
  const projectedCents = compoundMonthly(plan, monthlyGrowth * (1 - Number(MONTHLY_FEE_PCT) / 100));
  return {
    monthCount,
    beforeFeeCents: compoundMonthly(plan, monthlyGrowth),
    projectedCents,
    shortfallCents: Math.max(0, goal.targetCents - projectedCents),
  };
}
