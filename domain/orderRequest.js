import { z } from 'zod';
import { convertToDollars, roundToCents } from './decimal.js';
import { centsSchema, idSchema, priceSchema, quantitySchema, symbolSchema } from './schemas.js';

const hasLimitPrice = (order) => order.limitPrice != null || order.limitPriceCents != null;

export const orderRequestSchema = z
  .object({
    accountId: idSchema,
    symbol: symbolSchema,
    side: z.enum(['buy', 'sell'], 'Choose buy or sell'),
    type: z.enum(['market', 'limit'], 'Choose a market or a limit order'),
    amountCents: centsSchema.nullish(),
    quantity: quantitySchema.nullish(),
    limitPrice: priceSchema.nullish(),
    limitPriceCents: centsSchema.nullish(),
    timeInForce: z.enum(['gtc', 'day'], 'Choose how long the order lasts').nullish(),
  })
  .refine((order) => (order.amountCents == null) !== (order.quantity == null), {
    path: ['quantity'],
    message: 'Give either a dollar amount or a quantity',
  })
  .refine((order) => order.type === 'market' || hasLimitPrice(order), {
    path: ['limitPrice'],
    message: 'Enter a limit price',
  })
  .refine((order) => order.type === 'limit' || !hasLimitPrice(order), {
    path: ['limitPrice'],
    message: 'A market order has no limit price',
  })
  .refine(
    ({ limitPrice, limitPriceCents }) =>
      limitPrice == null || limitPriceCents == null || roundToCents(limitPrice) === limitPriceCents,
    {
      path: ['limitPrice'],
      message: 'The two limit prices differ',
      when: ({ issues }) => issues.length === 0,
    },
  )
  .transform((order) => ({
    accountId: order.accountId,
    symbol: order.symbol,
    side: order.side,
    type: order.type,
    amountCents: order.amountCents ?? null,
    quantity: order.quantity ?? null,
    limitPrice: hasLimitPrice(order)
      ? (order.limitPrice ?? convertToDollars(order.limitPriceCents).toString())
      : null,
    timeInForce: order.type === 'limit' ? (order.timeInForce ?? 'gtc') : null,
  }));
