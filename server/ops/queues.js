// A queue is a table whose rows have the status 'open' until they are dealt with.
// `(status = 'open') = …` repeats the expression in each queue's index, so that it is used.
import { z } from 'zod';
import { createPage, pageQuerySchema } from '../http/paging.js';
import { parseInput } from '../http/validation.js';

const queueQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'past'], 'state must be open or past.').default('open'),
});

export function countOpenRows({ db }, tableName) {
  return db.get(`SELECT count(*) AS rowCount FROM ${tableName} WHERE (status = 'open') = 1`)
    .rowCount;
}

/** A route handler that lists a queue, newest first. */
export function createQueueHandler(context, tableName, serializeRow) {
  return ({ query }, response) => {
    const { state, ...paging } = parseInput(queueQuerySchema, query);
    const rows = context.db.all(
      `SELECT * FROM ${tableName} WHERE (status = 'open') = :isOpen AND id < :cursor
       ORDER BY id DESC LIMIT :limit + 1`,
      { ...paging, isOpen: Number(state === 'open') },
    );
    response.json(createPage(rows, paging, (row) => serializeRow(context, row)));
  };
}
