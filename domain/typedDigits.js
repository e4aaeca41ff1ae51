import { z } from 'zod';

// \u2010 to \u2015 are the dashes that smart punctuation substitutes for a hyphen.
const SEPARATORS = /[\s.\-\u2010-\u2015]/g;

/** A schema that removes the separators from typed digits, then requires `pattern` to match. */
export function createDigitsSchema(pattern, message) {
  return z
    .string(message)
    .overwrite((text) => text.replace(SEPARATORS, ''))
    .regex(pattern, message);
}
