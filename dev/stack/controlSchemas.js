import { z } from 'zod';
import { MAXIMUM_AMOUNT_CENTS } from '../../domain/accounts.js';
import { Decimal, PRICE_DECIMALS } from '../../domain/decimal.js';
import * as fields from '../../domain/schemas.js';
import { parseTypedAmount } from '../../domain/typedAmount.js';

function normalizeDecimal(value) {
  if (typeof value === 'number') return Decimal(value).toString();
  if (typeof value !== 'string') return value;
  return parseTypedAmount(value, { maxDecimals: PRICE_DECIMALS }).value ?? value;
}

/** People type these into the panel or a terminal, so 1000.5 and "$1,000.50" are decimals too. */
function acceptTyped(decimalSchema) {
  return z.preprocess(normalizeDecimal, decimalSchema);
}

const priceSchema = acceptTyped(fields.priceSchema);
const reasonSchema = z.string().min(1).max(500).optional();

export const emptySchema = z.object({});

export const investorSchema = z.object({
  cashCents: z.int().min(0).max(MAXIMUM_AMOUNT_CENTS).optional(),
  dob: z.iso.date().optional(),
  legalName: z.string().min(1).max(100).optional(),
});

export const clockSchema = z.object({ now: fields.isoTimeSchema, idle: z.boolean().optional() });

export const quoteSchema = z.object({ symbol: fields.symbolSchema, price: priceSchema });

export const fillSchema = z.object({
  orderId: fields.idSchema,
  price: priceSchema,
  quantity: acceptTyped(fields.quantitySchema).optional(),
  executionId: fields.idSchema.optional(),
  deliveries: z.int().min(0).max(1000).optional(),
});

export const rejectionSchema = z.object({ orderId: fields.idSchema, reason: reasonSchema });

export const transferEndSchema = z.object({ transferId: fields.idSchema, reason: reasonSchema });

export const splitSchema = z.object({
  symbol: fields.symbolSchema,
  ratio: acceptTyped(fields.createPositiveDecimalSchema('Ratio', PRICE_DECIMALS)),
});

export const dividendSchema = z.object({
  symbol: fields.symbolSchema,
  amountPerShare: priceSchema,
});

export const behaviourSchema = z
  .strictObject({
    holdCancels: z.boolean(),
    kyc: z.enum(['approved', 'pending', 'rejected']),
    partnerDown: z.boolean(),
    commandReply: z.enum(['normal', 'timeout', 'drop']),
    confirmMatchTerms: z.boolean(),
  })
  .partial();

export const rawEventSchema = z.looseObject({});

export const releaseSchema = z.object({
  indexes: z.array(z.int().min(0)).optional(),
  reverse: z.boolean().optional(),
});

export const faultSchema = z
  .object({
    path: z.string().min(1),
    method: z.string().toUpperCase().optional(),
    status: z.int().min(400).max(599).optional(),
    message: z.string().optional(),
    delayMs: z.int().min(0).max(600_000).optional(),
    dropReply: z.boolean().optional(),
  })
  .refine(
    ({ status, delayMs, dropReply }) => status || delayMs !== undefined || dropReply,
    'Give a status, a delayMs or dropReply.',
  );

export const recipientSchema = z.object({ email: fields.emailSchema.optional() });
