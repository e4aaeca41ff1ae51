import { ORDER_TERMS } from './trader.js';

/** Makes the partner fill its open orders in two parts, the first of which it reports twice. */
export function createPartnerFills(partner) {
  const price = ORDER_TERMS.limitPrice;
  const partlyFilledOrderIds = new Set();
  let fillCount = 0;

  function fillNextPart(orderId) {
    if (partlyFilledOrderIds.delete(orderId)) {
      partner.fillOrder({ orderId, price });
    } else {
      partner.fillOrder({ orderId, price, quantity: '0.00003333', deliveries: 2 });
      partlyFilledOrderIds.add(orderId);
    }
    fillCount += 1;
  }

  return {
    getFillCount: () => fillCount,
    fillOpenOrders() {
      const { accounts } = partner.getSnapshot();
      accounts.flatMap(({ openOrderIds }) => openOrderIds).forEach(fillNextPart);
    },
  };
}
