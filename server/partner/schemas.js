// The messages of docs/partner-contract.md.
import { z } from 'zod';
import { MAXIMUM_AMOUNT_CENTS } from '../../domain/accounts.js';
import { ASSET_CLASSES } from '../../domain/assets.js';
import { Decimal, PRICE_DECIMALS, QUANTITY_DECIMALS, ceilToCents } from '../../domain/decimal.js';
import {
  centsSchema,
  createDecimalSchema,
  createPositiveDecimalSchema,
  idSchema,
  isoTimeSchema,
  priceSchema,
  quantitySchema,
  symbolSchema,
} from '../../domain/schemas.js';

// Far above any real event, and low enough that sums of cents stay safe integers.
const MAX_EVENT_CENTS = 100 * MAXIMUM_AMOUNT_CENTS;
const MAX_SPLIT_RATIO = 1_000_000;

const reasonSchema = z.string().max(500).nullable().default(null);
const splitCountSchema = z.int().min(0);
const customerDecisionSchema = z.object({
  status: z.enum(['pending', 'approved', 'rejected']),
  reason: reasonSchema,
  revision: z.int(),
});

export const EVENT_SCHEMAS = {
  'customer.updated': customerDecisionSchema.extend({ customerId: idSchema }),
  'account.opened': z.object({ accountId: idSchema }),
  'bank_link.updated': z.object({
    bankLinkId: idSchema,
    status: z.enum(['verified', 'failed']),
    reason: reasonSchema,
  }),
  'order.filled': z
    .object({
      orderId: idSchema,
      executionId: idSchema,
      quantity: quantitySchema,
      price: priceSchema,
      executedAt: isoTimeSchema,
    })
    .refine(
      ({ quantity, price }) => ceilToCents(Decimal(quantity).times(price)) <= MAX_EVENT_CENTS,
      {
        path: ['price'],
        message: `quantity × price must be at most ${MAX_EVENT_CENTS} cents`,
        when: ({ issues }) => issues.length === 0,
      },
    ),
  'order.closed': z.object({
    orderId: idSchema,
    outcome: z.enum(['filled', 'cancelled', 'expired', 'split', 'rejected']),
    filledQuantity: createDecimalSchema('Quantity', QUANTITY_DECIMALS),
    reason: reasonSchema,
  }),
  'transfer.ended': z.object({
    transferId: idSchema,
    outcome: z.enum(['completed', 'failed', 'cancelled', 'returned']),
    reason: reasonSchema,
  }),
  'asset.split': z.object({
    symbol: symbolSchema,
    ratio: createPositiveDecimalSchema('Ratio', PRICE_DECIMALS).refine(
      (ratio) => Decimal(ratio).lte(MAX_SPLIT_RATIO),
      `Ratio must be at most ${MAX_SPLIT_RATIO}`,
    ),
    splitCount: splitCountSchema,
    effectiveAt: isoTimeSchema,
  }),
  'dividend.paid': z.object({
    dividendId: idSchema,
    accountId: idSchema,
    symbol: symbolSchema,
    amountCents: centsSchema.max(
      MAX_EVENT_CENTS,
      `Amount must be at most ${MAX_EVENT_CENTS} cents`,
    ),
  }),
};

// Only the envelope: each event's own fields are checked when it is applied.
export const eventPageSchema = z.object({
  events: z.array(z.looseObject({ sequence: z.int().positive() })),
});

export const customerSchema = customerDecisionSchema.extend({ brokerCustomerId: idSchema });

export const bankLinkSchema = z.object({
  status: z.enum(['pending', 'verified', 'failed']),
  institutionName: z.string(),
  reason: reasonSchema,
});

export const assetListSchema = z.object({
  assets: z.array(
    z.object({
      symbol: symbolSchema,
      name: z.string(),
      class: z.enum(ASSET_CLASSES),
      sector: z.string(),
      tradable: z.boolean(),
      fractional: z.boolean(),
      tickSize: priceSchema,
      fundFeePct: createDecimalSchema('Fund fee', 4).nullable(),
      splitCount: splitCountSchema,
    }),
  ),
});

export const quoteSchema = z.object({
  symbol: symbolSchema,
  price: priceSchema.refine((price) => ceilToCents(price) <= MAXIMUM_AMOUNT_CENTS),
  previousClose: priceSchema,
  asOf: isoTimeSchema,
  splitCount: splitCountSchema,
});

// Quotes are checked one by one, so that a bad one does not freeze every other price.
export const quotePageSchema = z.object({ cursor: z.string(), quotes: z.array(z.unknown()) });

export const programmeSchema = z.object({
  banks: z.array(z.object({ name: z.string(), city: z.string(), state: z.string() })),
  isSipcMember: z.boolean(),
});

export const matchTermsSchema = z.object({ confirmed: z.boolean() });

export const snapshotSchema = z.object({
  eventSequence: z.int(),
  accounts: z.array(
    z.object({
      accountId: idSchema,
      cashCents: z.int(),
      positions: z.array(
        z.object({ symbol: symbolSchema, quantity: z.string().regex(/^-?\d+(\.\d+)?$/) }),
      ),
      openOrderIds: z.array(idSchema),
    }),
  ),
});

// Histories run to thousands of rows, so their prices are matched and not normalized.
const historicalPriceSchema = z.string().regex(/^(?=.*[1-9])\d+(\.\d+)?$/);

export const dailyBarsSchema = z.object({
  splitCount: splitCountSchema,
  simulatedFrom: z.iso.date().nullable(),
  completeThrough: z.iso.date().nullish(),
  bars: z.array(
    z.object({
      date: z.iso.date(),
      open: historicalPriceSchema.nullable(),
      high: historicalPriceSchema.nullable(),
      low: historicalPriceSchema.nullable(),
      close: historicalPriceSchema,
      volume: z.number().nullable(),
    }),
  ),
});

export const intradayPricesSchema = z.object({
  splitCount: splitCountSchema,
  prices: z.array(z.object({ at: isoTimeSchema, price: historicalPriceSchema })),
});
