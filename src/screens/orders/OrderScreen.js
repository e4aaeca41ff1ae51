import { getTicker, isToken } from '../../../domain/assets.js';
import { formatApproximatePrice, formatPrice } from '../../../domain/formatNumber.js';
import { Banner } from '../../components/Banner.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Column, Divider } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton, SkeletonCard, SkeletonRows } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useOpenCash } from '../../hooks/useOpenCash.js';
import { useQuote } from '../../hooks/useQuote.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetOrderQuery } from '../../store/api/ordersApi.js';
import { getFillProgress } from './fillProgress.js';
import { OrderActions } from './OrderActions.js';
import { OrderHeading } from './OrderHeading.js';
import { OrderReceipt } from './OrderReceipt.js';
import { OrderTimeline } from './OrderTimeline.js';

const MAX_DISPLAY_TEXT_LENGTH = 18;

function FillSummary({ order }) {
  const { text, fraction } = getFillProgress(order);
  const unitName = isToken(order.asset) ? getTicker(order.symbol) : 'shares';
  return (
    <Column gap={10} aria-live="polite">
      <Text variant={text.length > MAX_DISPLAY_TEXT_LENGTH ? 'title' : 'display'}>
        {text}
        <Text color="secondary"> {order.quantity === null ? 'filled' : `${unitName} filled`}</Text>
      </Text>
      <ProgressBar label="Filled" fraction={fraction} />
    </Column>
  );
}

function CurrentFigures({ order }) {
  const quote = useQuote(order.symbol);
  const openCash = useOpenCash();
  const { formatBalance } = useBalanceFormat();
  const account = useAccounts().findAccount(order.accountId);
  return (
    <Column gap={8}>
      {order.avgPrice !== null && (
        <DetailRow label="Average price" value={formatApproximatePrice(order.avgPrice)} />
      )}
      {order.type === 'market' && (
        <DetailRow label="Worst price we accept" value={formatPrice(order.capPrice)} />
      )}
      {quote && <DetailRow label="Last price" value={formatPrice(quote.price)} />}
      {account && (
        <DetailRow
          label="Cash available now"
          value={formatBalance(account.cashAvailableCents)}
          onPress={() => openCash(account.id)}
        />
      )}
    </Column>
  );
}

function OrderSkeleton() {
  return (
    <>
      <SkeletonRows rowCount={1} />
      <Skeleton width={180} height={36} />
      <SkeletonCard height={170} />
      <SkeletonRows rowCount={2} />
    </>
  );
}

export function OrderScreen({ navigation, route }) {
  const orderQuery = useGetOrderQuery(route.params.orderId);
  const order = orderQuery.currentData;
  return (
    <Screen
      title="Order"
      isRefreshable
      footer={order && <OrderActions key={order.id} order={order} />}
    >
      <QueryView query={orderQuery} skeleton={<OrderSkeleton />}>
        {() => (
          <>
            <Column gap={4}>
              <OrderHeading
                order={order}
                onPress={() => navigation.navigate(ROUTES.asset, { symbol: order.symbol })}
              />
              <FillSummary order={order} />
            </Column>
            {order.status === 'rejected' && (
              <Banner tone="error" title="Why it was rejected" message={order.rejectReason} />
            )}
            {order.isUnderReview && (
              <Banner
                tone="warning"
                title="We're checking a fill"
                message="Our broker reported a fill that doesn't match your order. Your cash and holdings don't include it while our team looks into it."
              />
            )}
            <OrderReceipt order={order} />
            <OrderTimeline order={order} />
            <Divider />
            <CurrentFigures order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
