import { accountsApi } from './api/accountsApi.js';
import { api, refetchAllQueries } from './api/api.js';
import { marketApi } from './api/marketApi.js';
import { ordersApi } from './api/ordersApi.js';
import { serverTimeReceived } from './connectionSlice.js';
import { quotesReceived } from './quotesSlice.js';

/**
 * Applies socket messages to the store. A record is shown at once and its lists are refetched,
 * which also corrects a slower HTTP reply that arrives with older data.
 */
export function subscribeToLiveUpdates(liveConnection, { dispatch }) {
  // One call tells whether the server is unreachable or the session has ended.
  function probeServer() {
    dispatch(marketApi.util.prefetch('getMarket', undefined, { force: true }));
  }

  const handlers = {
    connect: () => dispatch(refetchAllQueries()),
    connect_error: probeServer,
    disconnect(reason) {
      if (reason !== 'io client disconnect') probeServer();
    },
    quotes({ now, items }) {
      dispatch(serverTimeReceived(now));
      dispatch(quotesReceived(items));
    },
    account(account) {
      dispatch(
        accountsApi.util.updateQueryData('getAccounts', undefined, (accounts) =>
          accounts.map((stored) => (stored.id === account.id ? account : stored)),
        ),
      );
      dispatch(api.util.invalidateTags(['Balances']));
    },
    order(order) {
      dispatch(ordersApi.util.updateQueryData('getOrder', order.id, () => order));
      dispatch(api.util.invalidateTags(['Orders']));
    },
    transfer: () => dispatch(api.util.invalidateTags(['Transfers'])),
    schedule: () => dispatch(api.util.invalidateTags(['Transfers'])),
    bankLink: () => dispatch(api.util.invalidateTags(['Transfers'])),
    kyc: () => dispatch(api.util.invalidateTags(['Profile'])),
    alerts: () => dispatch(api.util.invalidateTags(['Alerts'])),
    inbox: () => dispatch(api.util.invalidateTags(['Notices'])),
    split: () => dispatch(refetchAllQueries()),
  };

  for (const [messageName, handler] of Object.entries(handlers)) {
    liveConnection.subscribe(messageName, handler);
  }
}
