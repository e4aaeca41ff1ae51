import { parse } from 'node:querystring';

/** An empty parameter, as in "?cursor=&limit=", counts as absent. */
export function parseQueryString(queryString) {
  return Object.fromEntries(Object.entries(parse(queryString)).filter(([, value]) => value !== ''));
}
