import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { FACTORS } from './factors/index.js';

const MODEL_FILE_URL = new URL('./model.json', import.meta.url);
const FACTOR_IDS = FACTORS.map((factor) => factor.id);

/** Returns { version, factorIds, models }, with one model { settings, fits } for each universe. */
export function readModelFile() {
  const modelFile = JSON.parse(readFileSync(MODEL_FILE_URL, 'utf8'));
  if (isDeepStrictEqual(modelFile.factorIds, FACTOR_IDS)) return modelFile;
  throw new Error('server/meter/model.json was fitted on other factors. Run "npm run meter:fit".');
}

/** Returns the new version, which is a hash of `models`. */
export function writeModelFile(models) {
  const version = createHash('sha256').update(JSON.stringify(models)).digest('hex').slice(0, 12);
  writeFileSync(MODEL_FILE_URL, `${JSON.stringify({ version, factorIds: FACTOR_IDS, models })}\n`);
  return version;
}
