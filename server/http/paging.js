import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

/** Sorts after every id, in SQLite and in JavaScript, so `id < cursor` starts at the newest row. */
export const FIRST_PAGE_CURSOR = '~';

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number(`limit must be a whole number from 1 to ${MAX_PAGE_SIZE}.`)
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
  cursor: z.string().min(1).max(100).default(FIRST_PAGE_CURSOR),
});

/** Builds { items, next } from rows that were queried with `LIMIT :limit + 1`. */
export function createPage(rows, { limit }, serializeRow = (row) => row) {
  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map((row) => serializeRow(row)),
    next: rows.length > limit ? String(pageRows.at(-1).id) : null,
  };
}

/** For a bounded list that is already in memory. The cursor is an offset. */
export const offsetPageQuerySchema = z.object({
  limit: pageQuerySchema.shape.limit.unwrap().default(MAX_PAGE_SIZE),
  cursor: z.coerce.number().int().min(0).default(0),
});

export function createOffsetPage(rows, { limit, cursor }, serializeRow = (row) => row) {
  const endIndex = cursor + limit;
  return {
    items: rows.slice(cursor, endIndex).map((row) => serializeRow(row)),
    next: rows.length > endIndex ? String(endIndex) : null,
  };
}
