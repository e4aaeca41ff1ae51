import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

/**
 * Lists the assets of a history directory, which holds `assets.csv` (symbol, name, class, sector)
 * and one price file for each asset at `history/<symbol>.csv`.
 */
export function listHistoryAssets(directory) {
  const records = parse(readFileSync(path.join(directory, 'assets.csv')), {
    bom: true,
    columns: (headers) => headers.map((header) => header.toLowerCase()),
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  return records.map((record) => ({
    symbol: record.symbol,
    name: record.name,
    class: record.class,
    sector: record.sector,
    filePath: path.join(directory, 'history', `${record.symbol}.csv`),
  }));
}
