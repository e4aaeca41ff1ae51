import { z } from 'zod';
import { parseBirthDate } from './birthDate.js';
import { getNewYorkDate, getYear } from './time.js';
import { createDigitsSchema } from './typedDigits.js';
import { findStateCode } from './usStates.js';

const MINIMUM_AGE = 18;

export const EMPLOYMENT_LABELS = {
  employed: 'Employed',
  self_employed: 'Self-employed',
  student: 'Student',
  retired: 'Retired',
  unemployed: 'Not employed',
};

export const RISK_TOLERANCE_LABELS = { low: 'Low', medium: 'Medium', high: 'High' };

function createLineSchema(message, { minLength = 1, maxLength = 100 } = {}) {
  return z
    .string(message)
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(minLength, message)
    .max(maxLength, `Use at most ${maxLength} characters`);
}

const birthDateSchema = createLineSchema('Enter your date of birth').transform((text, context) => {
  const { date, error } = parseBirthDate(text);
  if (error) context.addIssue(error);
  return date;
});

const addressSchema = z.object({
  line1: createLineSchema('Enter your street address'),
  line2: createLineSchema('Enter an apartment or unit', { minLength: 0 }).optional(),
  city: createLineSchema('Enter your city'),
  state: createLineSchema('Enter your state')
    .transform(findStateCode)
    .pipe(z.string('Enter a US state, like OH or Ohio')),
  postalCode: createDigitsSchema(/^\d{5}(\d{4})?$/, 'Enter a 5-digit ZIP code').transform(
    (digits) => digits.replace(/^(\d{5})(\d{4})$/, '$1-$2'),
  ),
});

export const kycRequestSchema = z.object({
  legalName: createLineSchema('Enter your full legal name'),
  dob: birthDateSchema,
  ssn: createDigitsSchema(/^\d{9}$/, 'Enter all 9 digits of your Social Security number'),
  address: addressSchema,
  employment: z.enum(Object.keys(EMPLOYMENT_LABELS), 'Choose your employment status'),
  riskTolerance: z.enum(Object.keys(RISK_TOLERANCE_LABELS), 'Choose your risk tolerance'),
});

function getAge(dob, date) {
  const hasHadBirthday = date.slice(5) >= dob.slice(5);
  return getYear(date) - getYear(dob) - (hasHadBirthday ? 0 : 1);
}

export function checkAdult(dob, nowMs) {
  const age = getAge(dob, getNewYorkDate(nowMs));
  if (age >= MINIMUM_AGE) return null;
  const message =
    age < 0
      ? 'That date is in the future'
      : `You must be ${MINIMUM_AGE} or older to open an account`;
  return { code: 'underage', message, field: 'dob' };
}

/** kycRequestSchema with the age check as an error of the dob field. */
export function createIdentityFormSchema(nowMs) {
  return kycRequestSchema.extend({
    dob: birthDateSchema.superRefine((dob, context) => {
      const refusal = checkAdult(dob, nowMs);
      if (refusal) context.addIssue(refusal.message);
    }),
  });
}
