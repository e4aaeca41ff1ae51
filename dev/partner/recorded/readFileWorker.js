import { readPriceFile } from '../../../server/history/readPriceFile.js';

const BARS_PER_CHUNK = 250;

/** Reads the bars before `endDate` as chunks of JSON, which are cheap to pass between threads. */
export default function readBarChunks({ filePath, endDate }) {
  const bars = readPriceFile(filePath).filter(({ date }) => date < endDate);
  const chunks = [];
  for (let index = 0; index < bars.length; index += BARS_PER_CHUNK) {
    const barsJson = JSON.stringify(bars.slice(index, index + BARS_PER_CHUNK));
    chunks.push({ firstDate: bars[index].date, barsJson });
  }
  return { chunks, lastClose: bars.at(-1)?.close };
}
