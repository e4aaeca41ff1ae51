// Hermes on iOS lacks parts of Intl.NumberFormat, and Intl would pass exact decimals through floats.
import { Decimal, convertToDollars } from './decimal.js';

const MINUS_SIGN = '−';

function groupThousands(digits) {
  const [integerPart, fractionPart] = digits.split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
}

function getSignPrefix(decimal, signed) {
  if (decimal.lt(0)) return MINUS_SIGN;
  return signed && decimal.gt(0) ? '+' : '';
}

/** Formats an exact dollar value with every digit it has, and at least two decimals. */
export function formatPrice(price, { signed = false } = {}) {
  const decimal = Decimal(price);
  const magnitude = decimal.abs();
  const digits = magnitude.eq(magnitude.round(2)) ? magnitude.toFixed(2) : magnitude.toString();
  return `${getSignPrefix(decimal, signed)}$${groupThousands(digits)}`;
}

/** Formats a derived price (an average, a chart point) to cents, or four significant digits. */
export function formatApproximatePrice(price, options) {
  const decimal = Decimal(price);
  const rounded = decimal.abs().gte(10)
    ? decimal.round(2, Decimal.roundHalfUp)
    : decimal.prec(4, Decimal.roundHalfUp);
  return formatPrice(rounded, options);
}

/** Formats a signed move in `price`, to the places that formatApproximatePrice gives that price. */
export function formatPriceChange(change, price) {
  const decimalCount = Math.max(2, 3 - Decimal(price).e);
  return formatPrice(Decimal(change).round(decimalCount, Decimal.roundHalfUp), { signed: true });
}

export function formatCents(cents, options) {
  return formatPrice(convertToDollars(cents), options);
}

export function formatWholeDollars(cents) {
  const dollars = convertToDollars(cents).round(0, Decimal.roundHalfUp);
  return `${getSignPrefix(dollars, false)}$${groupThousands(dollars.abs().toString())}`;
}

export function formatQuantity(quantity) {
  return groupThousands(Decimal(quantity).toString());
}

export function formatPercent(percent, { signed = false, decimals = 2 } = {}) {
  const rounded = Decimal(percent).round(decimals, Decimal.roundHalfUp);
  return `${getSignPrefix(rounded, signed)}${groupThousands(rounded.abs().toFixed(decimals))}%`;
}
