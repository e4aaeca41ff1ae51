// Field schemas shared by API requests, partner messages and forms.
import { z } from 'zod';
import { Decimal, PRICE_DECIMALS, QUANTITY_DECIMALS } from './decimal.js';

export function createDecimalSchema(label, maxDecimals) {
  const formatMessage = `${label} must be a decimal number in a string, like "2.5"`;
  return z
    .string(formatMessage)
    .regex(/^\d{1,18}(\.\d{1,30})?$/, formatMessage)
    .transform((text) => Decimal(text).toString())
    .refine(
      (text) => Decimal(text).round(maxDecimals).eq(text),
      `${label} can have at most ${maxDecimals} decimal places`,
    );
}

export function createPositiveDecimalSchema(label, maxDecimals) {
  return createDecimalSchema(label, maxDecimals).refine(
    (text) => text !== '0',
    `${label} must be more than 0`,
  );
}

export const priceSchema = createPositiveDecimalSchema('Price', PRICE_DECIMALS);
export const quantitySchema = createPositiveDecimalSchema('Quantity', QUANTITY_DECIMALS);
export const centsSchema = z
  .int('Amount must be a whole number of cents')
  .positive('Amount must be more than 0');
export const idSchema = z.string('An id is required').min(1).max(100);
export const symbolSchema = z.string('Choose an asset').trim().toUpperCase().min(1).max(20);
export const isoTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());
export const emailSchema = z
  .string('Enter your email address')
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long')
  .pipe(z.email('Enter a valid email address'));
