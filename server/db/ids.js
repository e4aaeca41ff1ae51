import { v5, v7 } from 'uuid';

const ID_NAMESPACE = '6f0d6c1e-3b7a-4c59-9a42-d1e8b5f27c30';

/** Ids sort by creation time, so lists page by id and index inserts stay local. */
export function createId() {
  return v7();
}

/** The same `name` always gives the same id. */
export function deriveId(name) {
  return v5(name, ID_NAMESPACE);
}
