// The model's arithmetic, which shares nothing with domain/decimal.js. As BigInts, a quantity
// counts 10^-8 units, a price or a ratio 10^-12, and a cost (quantity × price) 10^-20 dollars.
const QUANTITY_DIGITS = 8;
const PRICE_DIGITS = 12;

export const ONE_UNIT = 10n ** 8n;
export const ONE_DOLLAR = 10n ** 12n;
export const UNIT_RATIO = 10n ** 12n;
export const COST_PER_CENT = 10n ** 18n;

function parseFixedPoint(text, digitCount) {
  const [integerPart, fractionPart = ''] = text.split('.');
  if (fractionPart.length > digitCount) {
    throw new RangeError(`${text} has more than ${digitCount} decimal places`);
  }
  return BigInt(integerPart + fractionPart.padEnd(digitCount, '0'));
}

function formatFixedPoint(value, digitCount) {
  const digits = value.toString().padStart(digitCount + 1, '0');
  return `${digits.slice(0, -digitCount)}.${digits.slice(-digitCount)}`.replace(/\.?0*$/, '');
}

export const parseQuantity = (text) => parseFixedPoint(text, QUANTITY_DIGITS);
export const parsePrice = (text) => parseFixedPoint(text, PRICE_DIGITS);
export const formatQuantity = (quantity) => formatFixedPoint(quantity, QUANTITY_DIGITS);
export const formatPrice = (price) => formatFixedPoint(price, PRICE_DIGITS);

export const divideHalfUp = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);
export const convertToCost = (cents) => BigInt(cents) * COST_PER_CENT;
export const floorCents = (cost) => Number(cost / COST_PER_CENT);
export const ceilCents = (cost) => floorCents(cost + COST_PER_CENT - 1n);

export function sumCents(items, getCents = (item) => item.amountCents) {
  let totalCents = 0;
  for (const item of items) totalCents += getCents(item);
  return totalCents;
}
