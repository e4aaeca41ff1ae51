import { convertToDollars, getValueCents, roundPrice } from '../../domain/decimal.js';
import { listUserAccounts, requireUserAccount } from '../accounts/accounts.js';
import { createOffsetPage, offsetPageQuerySchema } from '../http/paging.js';
import { parseInput } from '../http/validation.js';
import { getAssetSummary, requireAsset } from '../market/assets.js';
import { findQuote } from '../market/quotes.js';
import { getHolding, getSellableQuantity, listOldestLots, listOpenHoldings } from './holdings.js';
import { getQuantityInQuoteUnits, listPendingSplits, scaleQuantity } from './splitUnits.js';

function getUnitCost(costCents, quantity) {
  return quantity === '0' ? null : roundPrice(convertToDollars(costCents).div(quantity)).toString();
}

function serializeHolding(context, holding) {
  const quote = findQuote(context, holding.symbol);
  const quantityInQuoteUnits = getQuantityInQuoteUnits(context, holding);
  const valueCents = quote
    ? getValueCents(quantityInQuoteUnits, quote.price)
    : holding.costBasisCents;
  return {
    ...holding,
    asset: getAssetSummary(context, holding.symbol),
    quantityInQuoteUnits,
    sellableQuantity: getSellableQuantity(context, holding),
    averageCost: getUnitCost(holding.costBasisCents, holding.quantity),
    valueCents,
    unrealizedGainCents: valueCents - holding.costBasisCents,
  };
}

function serializeLot(lot, pendingSplits) {
  return {
    ...lot,
    quantityInQuoteUnits: pendingSplits.reduce(scaleQuantity, lot.quantity),
    unitCost: getUnitCost(lot.costCents, lot.quantity),
  };
}

export function registerHoldings(context, { investor: router }) {
  function createHoldingsPage(accounts, query) {
    const holdings = accounts.flatMap((account) => listOpenHoldings(context, account.id));
    const paging = parseInput(offsetPageQuerySchema, query);
    return createOffsetPage(holdings, paging, (holding) => serializeHolding(context, holding));
  }

  function requirePosition({ session, params }) {
    const account = requireUserAccount(context, session.userId, params.id);
    return { accountId: account.id, symbol: requireAsset(context, params.symbol).symbol };
  }

  router.get('/holdings', ({ session, query }, response) => {
    response.json(createHoldingsPage(listUserAccounts(context, session.userId), query));
  });

  router.get('/accounts/:id/holdings', ({ session, params, query }, response) => {
    const account = requireUserAccount(context, session.userId, params.id);
    response.json(createHoldingsPage([account], query));
  });

  router.get('/accounts/:id/holdings/:symbol', (request, response) => {
    response.json(serializeHolding(context, getHolding(context, requirePosition(request))));
  });

  router.get('/accounts/:id/holdings/:symbol/lots', (request, response) => {
    const paging = parseInput(offsetPageQuerySchema, request.query);
    const lotCount = paging.cursor + paging.limit + 1;
    const position = requirePosition(request);
    const lots = listOldestLots(context, position, lotCount);
    const pendingSplits = listPendingSplits(context, position);
    response.json(createOffsetPage(lots, paging, (lot) => serializeLot(lot, pendingSplits)));
  });
}
