import Big from 'big.js';

export const PRICE_DECIMALS = 12;
export const QUANTITY_DECIMALS = 8;
export const SMALLEST_QUANTITY = '0.00000001';
const SMALLEST_PRICE = '0.000000000001';

/** A private big.js constructor: division truncates, and toString() never uses an exponent. */
export const Decimal = Big();
Decimal.DP = PRICE_DECIMALS + QUANTITY_DECIMALS;
Decimal.RM = Decimal.roundDown;
Decimal.NE = -1e6;
Decimal.PE = 1e6;

const CENTS_PER_DOLLAR = Decimal(100);

function convertToCents(dollars, roundingMode) {
  // Adding 0 turns -0 into 0.
  return Decimal(dollars).times(CENTS_PER_DOLLAR).round(0, roundingMode).toNumber() + 0;
}

export function ceilToCents(dollars) {
  return convertToCents(dollars, Decimal.roundUp);
}

export function floorToCents(dollars) {
  return convertToCents(dollars, Decimal.roundDown);
}

export function roundToCents(dollars) {
  return convertToCents(dollars, Decimal.roundHalfUp);
}

export function convertToDollars(cents) {
  return Decimal(cents).times('0.01');
}

export function floorQuantity(quantity) {
  return Decimal(quantity).round(QUANTITY_DECIMALS, Decimal.roundDown);
}

export function roundPrice(price) {
  return Decimal(price).round(PRICE_DECIMALS, Decimal.roundHalfUp);
}

/** The market value of a position. Cash movements use ceilToCents or floorToCents instead. */
export function getValueCents(quantity, price) {
  return roundToCents(Decimal(quantity).times(price));
}

/** A price in the units after a split of `ratio` new units for each old one. */
export function scalePriceForSplit(price, ratio) {
  const scaledPrice = roundPrice(Decimal(price).div(ratio));
  return scaledPrice.eq(0) ? SMALLEST_PRICE : scaledPrice.toString();
}
