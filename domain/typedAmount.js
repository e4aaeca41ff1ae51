import { Decimal } from './decimal.js';

const MAX_INPUT_LENGTH = 40;

// The first matching notation wins, so "1,000" is a thousand while "0,001" is a thousandth.
const NOTATIONS = [
  { pattern: /^\d*\.?\d*$/, decimalMark: '.' },
  { pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, decimalMark: '.' },
  { pattern: /^[1-9]\d{0,2}([\s']\d{3})+(\.\d*)?$/, decimalMark: '.' },
  { pattern: /^[1-9]\d{0,2}([\s'.]\d{3})+,\d*$/, decimalMark: ',' },
  // The lookahead rejects "1234,567", where the comma could be either separator.
  { pattern: /^(?![1-9]\d{3,},\d{3}$)\d*,\d*$/, decimalMark: ',' },
];

function describeDecimalLimit(maxDecimals) {
  return maxDecimals === 0 ? 'Enter a whole number' : `Use at most ${maxDecimals} decimal places`;
}

/**
 * Parses a number as a person types it.
 * Returns { value } with a canonical decimal string, or { error } with a message for the user.
 */
export function parseTypedAmount(typedText, { maxDecimals }) {
  const text = typedText.trim().replace(/^\$\s*|\s*\$$/, '');
  if (text === '') return { error: 'Enter an amount' };
  if (text.length > MAX_INPUT_LENGTH) return { error: 'That number is too long' };
  if (/\d\s*e[+-]?\d/i.test(text)) return { error: 'Write the number out in full' };
  if (/[+\-−–]/.test(text)) return { error: 'Leave out the plus or minus sign' };

  const notation = NOTATIONS.find(({ pattern }) => pattern.test(text));
  if (!/\d/.test(text) || /[^\d\s.,']/.test(text)) return { error: 'Enter a number, like 25.50' };
  if (!notation) return { error: 'Check the commas and points. Write it like 1,000.50' };

  const [integerPart, fractionPart = ''] = text.split(notation.decimalMark);
  if (fractionPart.length > maxDecimals) return { error: describeDecimalLimit(maxDecimals) };
  return { value: Decimal(`0${integerPart.replace(/\D/g, '')}.${fractionPart}0`).toString() };
}

/** Parses typed dollars. Returns { cents } or { error }. */
export function parseTypedCents(typedText) {
  const { value, error } = parseTypedAmount(typedText, { maxDecimals: 2 });
  if (error) return { error };
  const cents = Number(Decimal(value).times(100).toString());
  return Number.isSafeInteger(cents) ? { cents } : { error: 'That amount is too large' };
}
