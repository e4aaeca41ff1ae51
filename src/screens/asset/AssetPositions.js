import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { DetailRow } from '../../components/DetailRow.js';
import { Section } from '../../components/Section.js';
import { getChangeColor } from '../../components/tones.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetHoldingsQuery, useGetPositionQuery } from '../../store/api/accountsApi.js';
import { useGetOpenOrdersQuery } from '../../store/api/ordersApi.js';
import { OrderHeading } from '../orders/OrderHeading.js';
import { PositionFigures } from './PositionFigures.js';

function AccountPosition({ accountId, symbol, openHolding }) {
  const navigation = useNavigation();
  const { getAccountLabel } = useAccounts();
  const { formatBalance } = useBalanceFormat();
  // A position that was sold off is not among the holdings, but its realized gain still shows.
  const { currentData: closedHolding } = useGetPositionQuery(
    openHolding ? skipToken : { accountId, symbol },
  );
  const realizedGainCents = (openHolding ?? closedHolding)?.realizedGainCents ?? 0;
  if (!openHolding && realizedGainCents === 0) return null;

  return (
    <Section
      title={openHolding ? 'Your position' : 'Your closed position'}
      subtitle={getAccountLabel(accountId)}
    >
      {openHolding && <PositionFigures holding={openHolding} />}
      {realizedGainCents !== 0 && (
        <DetailRow
          label="Realized gain"
          value={formatBalance(realizedGainCents, { signed: true })}
          valueColor={getChangeColor(realizedGainCents)}
        />
      )}
      {openHolding && (
        <DetailRow
          label="Each purchase"
          value="See lots"
          valueColor="accent"
          onPress={() => navigation.navigate(ROUTES.position, { accountId, symbol })}
        />
      )}
    </Section>
  );
}

/** The user's position in each account, and their open orders, for one asset. */
export function AssetPositions({ symbol }) {
  const navigation = useNavigation();
  const { accounts } = useAccounts();
  const { data: holdings } = useGetHoldingsQuery();
  const { data: openOrders = [] } = useGetOpenOrdersQuery();
  const orders = openOrders.filter((order) => order.symbol === symbol);

  return (
    <>
      {holdings &&
        accounts.map(({ id }) => (
          <AccountPosition
            key={id}
            accountId={id}
            symbol={symbol}
            openHolding={holdings.find(
              (holding) => holding.accountId === id && holding.symbol === symbol,
            )}
          />
        ))}
      {orders.length > 0 && (
        <Section title="Open orders" gap={0}>
          {orders.map((order) => (
            <OrderHeading
              key={order.id}
              order={order}
              onPress={() => navigation.navigate(ROUTES.order, { orderId: order.id })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
