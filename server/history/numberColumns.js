import { PriceFileError } from './priceFileError.js';

const NUMBER_FIELDS = ['open', 'high', 'low', 'close', 'adjustedClose', 'volume'];
const IGNORED_CHARACTERS = /[$\s'’]/g;
const SUFFIX_EXPONENTS = { K: 'e3', M: 'e6', B: 'e9' };

function createNumberParser({ decimalMark, thousandsMark }) {
  const integerPattern = `\\d*|[1-9]\\d{0,2}(?:[${thousandsMark}]\\d{3})+`;
  const pattern = new RegExp(
    `^(?=.?\\d)(${integerPattern})(?:[${decimalMark}](\\d*))?(E[+-]?\\d{1,2}|[KMB])?$`,
  );
  const plainPattern = new RegExp(`^\\d+([${decimalMark}]\\d+)?$`);
  return (text) => {
    if (plainPattern.test(text)) return text.replace(',', '.');
    const match = pattern.exec(text.replace(IGNORED_CHARACTERS, '').toUpperCase());
    if (!match) return null;
    const [, integerPart, fractionPart, suffix = ''] = match;
    const digits = `${integerPart.replaceAll(thousandsMark, '') || 0}.${fractionPart || 0}`;
    return digits + (SUFFIX_EXPONENTS[suffix] ?? suffix);
  };
}

const parseWithDecimalPoint = createNumberParser({ decimalMark: '.', thousandsMark: ',' });
const parseWithDecimalComma = createNumberParser({ decimalMark: ',', thousandsMark: '.' });

/** The first cell that is valid under only one decimal mark decides for the whole file. */
function selectNotation({ rows, delimiter }) {
  let ambiguousCell;
  for (const row of rows) {
    for (const text of NUMBER_FIELDS.map((field) => row[field]).filter(Boolean)) {
      const pointValue = parseWithDecimalPoint(text);
      const commaValue = parseWithDecimalComma(text);
      if (pointValue === commaValue) continue;
      if (commaValue === null) return parseWithDecimalPoint;
      if (pointValue === null) return parseWithDecimalComma;
      ambiguousCell ??= { text, lineNumber: row.lineNumber };
    }
  }
  if (!ambiguousCell || delimiter === ',') return parseWithDecimalPoint;
  throw new PriceFileError(
    `Line ${ambiguousCell.lineNumber}: number "${ambiguousCell.text}" is ambiguous, since no line shows which mark is the decimal one. Save the file comma-separated, with decimal points`,
  );
}

/** Returns a function from a row of `table` and a field name to a numeric literal, or null. */
export function selectNumberReader(table) {
  const parseNumber = selectNotation(table);
  return (row, field) => {
    if (row[field] === null) return null;
    const literal = parseNumber(row[field]);
    if (literal !== null) return literal;
    throw new PriceFileError(
      `Line ${row.lineNumber}: ${field} "${row[field]}" is not a positive number`,
    );
  };
}
