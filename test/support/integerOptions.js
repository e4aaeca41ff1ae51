import { parseArgs } from 'node:util';

/** Reads `--name value` for each key of `defaults` from the command line. */
export function readIntegerOptions(defaults) {
  const options = Object.fromEntries(
    Object.entries(defaults).map(([name, value]) => [
      name,
      { type: 'string', default: `${value}` },
    ]),
  );
  const entries = Object.entries(parseArgs({ options }).values).map(([name, text]) => {
    const digits = text.replace(/[,_]/g, '');
    if (!/^\d{1,9}$/.test(digits)) {
      throw new Error(`--${name} must be a whole number of at most 9 digits, got "${text}"`);
    }
    return [name, Number(digits)];
  });
  return Object.fromEntries(entries);
}
