import { z } from 'zod';
import { createDigitsSchema } from './typedDigits.js';

const ABA_CHECKSUM_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];

function hasValidChecksum(routingNumber) {
  const weightedSum = ABA_CHECKSUM_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(routingNumber[index]),
    0,
  );
  return weightedSum % 10 === 0;
}

export const bankLinkRequestSchema = z.object({
  routingNumber: createDigitsSchema(/^\d{9}$/, 'Enter the 9-digit routing number').refine(
    hasValidChecksum,
    "That isn't a valid routing number. Check each digit.",
  ),
  accountNumber: createDigitsSchema(/^\d{4,17}$/, 'Enter an account number of 4 to 17 digits'),
  accountType: z.enum(['checking', 'savings'], 'Choose checking or savings').default('checking'),
});

export function describeBank({ institutionName, last4 }) {
  return `${institutionName} ••${last4}`;
}
