// The order ticket's rules. Its `values` are { accountId, side, type, limitPrice, sizeUnit, size,
// timeInForce }, where limitPrice and size are typed text and sizeUnit is 'dollars' or 'units'.
// `market` is previewOrder()'s input without the request.
import { getTickSize, isToken } from './assets.js';
import { Decimal, PRICE_DECIMALS, QUANTITY_DECIMALS, floorQuantity } from './decimal.js';
import { formatCents, formatPrice } from './formatNumber.js';
import { previewOrder } from './orderPreview.js';
import { getUnfilledQuantity } from './orderProgress.js';
import { orderRequestSchema } from './orderRequest.js';
import { getAffordableQuantity, getCapPrice } from './orderTerms.js';
import { parseTypedAmount, parseTypedCents } from './typedAmount.js';

const DOLLAR_STEP = 5;

export function parseTypedPrice(text) {
  return parseTypedAmount(text, { maxDecimals: PRICE_DECIMALS });
}

function parseTypedSize({ size, sizeUnit }) {
  return sizeUnit === 'dollars'
    ? parseTypedCents(size)
    : parseTypedAmount(size, { maxDecimals: QUANTITY_DECIMALS });
}

function getTicketField(requestField) {
  return ['quantity', 'amountCents'].includes(requestField) ? 'size' : requestField;
}

/** Returns { request } or { fieldErrors }. An empty field is incomplete, and has no error yet. */
function buildOrderRequest(values, symbol) {
  const limit = values.type === 'limit' ? parseTypedPrice(values.limitPrice) : {};
  const size = parseTypedSize(values);
  if (limit.error || size.error) {
    return {
      fieldErrors: {
        limitPrice: values.limitPrice.trim() ? limit.error : undefined,
        size: values.size.trim() ? size.error : undefined,
      },
    };
  }
  const { data: request, error } = orderRequestSchema.safeParse({
    ...values,
    symbol,
    limitPrice: limit.value,
    amountCents: size.cents,
    quantity: size.value,
  });
  if (request) return { request };
  const [{ path, message, code }] = error.issues;
  const userMessage = code === 'invalid_format' ? 'That number is too large' : message;
  return { fieldErrors: { [getTicketField(path[0])]: userMessage } };
}

/** Returns { request, terms, refusal, fieldErrors }. The order can be reviewed if it has a request and no refusal. */
export function evaluateTicket(values, market) {
  const { request, fieldErrors } = buildOrderRequest(values, market.asset.symbol);
  if (!request) return { request: null, terms: null, refusal: null, fieldErrors };
  const { terms, refusal } = previewOrder({ ...market, request });
  return {
    request,
    terms,
    refusal,
    fieldErrors: refusal?.field ? { [getTicketField(refusal.field)]: refusal.message } : {},
  };
}

/** The last price, rounded down to the asset's tick, as the limit field's text. */
export function getDefaultLimitPrice(asset, quote) {
  if (!quote) return '';
  const price = Decimal(quote.price);
  return formatPrice(price.minus(price.mod(getTickSize(asset, price))));
}

/** Moves the limit by one tick. `direction` is 1 or -1. */
export function stepLimitPrice(text, direction, { asset, quote }) {
  const { value } = parseTypedPrice(text);
  if (!value) return getDefaultLimitPrice(asset, quote);
  // Going down from exactly $1 uses the finer tick that applies below it.
  const tickSize = getTickSize(asset, direction < 0 && value === '1' ? '0.99' : value);
  const remainder = Decimal(value).mod(tickSize);
  const alignedPrice = Decimal(value).minus(remainder);
  const price =
    direction < 0 && remainder.gt(0)
      ? alignedPrice
      : alignedPrice.plus(Decimal(tickSize).times(direction));
  return formatPrice(price.gt(0) ? price : tickSize);
}

/** One share, or for a token the power of ten that is worth between $1 and $10. */
function getUnitStep({ asset, quote }) {
  if (!isToken(asset) || !quote) return Decimal(1);
  return Decimal(10).pow(Math.max(-QUANTITY_DECIMALS, -Decimal(quote.price).e));
}

export function stepSize(values, direction, market) {
  const { cents = 0, value = 0 } = parseTypedSize(values);
  if (values.sizeUnit === 'dollars') {
    const steppedCents = cents + direction * DOLLAR_STEP * 100;
    return steppedCents > 0 ? formatCents(steppedCents) : '';
  }
  const quantity = getUnitStep(market).times(direction).plus(value);
  return quantity.gt(0) ? quantity.toString() : '';
}

function roundToTradableQuantity(quantity, asset) {
  return (asset.fractional ? floorQuantity(quantity) : Decimal(quantity).round(0)).toString();
}

function getBuyCapPrice(values, { asset, quote }) {
  if (values.type === 'market') return quote && getCapPrice(values, asset, quote.price);
  const { value } = parseTypedPrice(values.limitPrice);
  return value === '0' ? undefined : value;
}

/**
 * The { sizeUnit, size } for `percent` of available cash when buying, or of sellable units when
 * selling. A sale is always in units, so that 100% leaves no dust.
 */
export function getSizeForPercent(values, percent, market) {
  const { asset, account, sellableQuantity } = market;
  if (values.side === 'sell') {
    const quantity = Decimal(sellableQuantity).times(percent).div(100);
    const size = percent === 100 ? sellableQuantity : roundToTradableQuantity(quantity, asset);
    return { sizeUnit: 'units', size };
  }
  const budgetCents = Math.floor((account.cashAvailableCents * percent) / 100);
  if (values.sizeUnit === 'dollars') return { sizeUnit: 'dollars', size: formatCents(budgetCents) };
  const capPrice = getBuyCapPrice(values, market);
  const size = capPrice
    ? roundToTradableQuantity(getAffordableQuantity(budgetCents, capPrice), asset)
    : '';
  return { sizeUnit: 'units', size };
}

/** Ticket values for what a cancelled limit order left unfilled. */
export function getRemainderValues(order) {
  const size =
    order.quantity === null
      ? { sizeUnit: 'dollars', size: formatCents(order.amountCents - order.executedCents) }
      : { sizeUnit: 'units', size: getUnfilledQuantity(order) };
  const { accountId, type, timeInForce } = order;
  return { accountId, type, timeInForce, limitPrice: formatPrice(order.limitPrice), ...size };
}
