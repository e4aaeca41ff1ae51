/** Inputs that make the sandbox partner refuse or delay, whatever its behaviour is set to. */
export const MAGIC_INPUTS = {
  rejectedSsn: '555-55-0001',
  pendingSsn: '555-55-0002',
  failedBankAccountNumber: '4000000002',
};

export function matchesMagicInput(text, magicInput) {
  const getDigits = (value) => String(value).replace(/\D/g, '');
  return getDigits(text) === getDigits(magicInput);
}
