import { v7 } from 'uuid';

/** Ids sort by creation time, so lists page by id and index inserts stay local. */
export function createId() {
  return v7();
}
