import { ROUTES } from './routes.js';

const ROUTES_BY_KIND = {
  transfer: ROUTES.transfers,
  account: ROUTES.activity,
  interest: ROUTES.cash,
};

/** Opens what a notice or an insight is about: its order, else its asset, else its kind's screen. */
export function openSubject(navigation, { kind, orderId, symbol }) {
  if (orderId) navigation.navigate(ROUTES.order, { orderId });
  else if (symbol) navigation.navigate(ROUTES.asset, { symbol });
  else navigation.navigate(ROUTES_BY_KIND[kind] ?? ROUTES.inbox);
}
