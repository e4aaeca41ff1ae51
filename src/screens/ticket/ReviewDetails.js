import { useNavigation } from '@react-navigation/native';
import { ACCOUNT_LABELS } from '../../../domain/accounts.js';
import { formatCents, formatPrice } from '../../../domain/formatNumber.js';
import { formatRelativeTime } from '../../../domain/formatTime.js';
import { Banner } from '../../components/Banner.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Column } from '../../components/Layout.js';
import { ROUTES } from '../../navigation/routes.js';

export function MarketableLimitWarning({ request, terms, quote }) {
  if (!terms?.isMarketableLimit) return null;
  const limit = formatPrice(request.limitPrice);
  const lastPrice = formatPrice(quote.price);
  const timing = terms.startsAt ? 'as soon as the market opens' : 'right away';
  const message =
    request.side === 'sell'
      ? `Your limit of ${limit} is at or below the last price of ${lastPrice}. A sell limit is not a stop: it does not wait for the price to fall.`
      : `Your limit of ${limit} is at or above the last price of ${lastPrice}. A buy limit does not wait for the price to rise.`;
  return (
    <Banner
      tone="warning"
      title={`This is likely to ${request.side} ${timing}`}
      message={message}
    />
  );
}

export function ReviewDetails({ request, terms, market: { account, quote, nowMs } }) {
  const navigation = useNavigation();
  const isBuy = request.side === 'buy';
  const isLimit = request.type === 'limit';
  return (
    <Column gap={8}>
      <DetailRow label="Account" value={ACCOUNT_LABELS[account.type]} />
      <DetailRow label="Order type" value={isLimit ? 'Limit' : 'Market'} />
      {quote && <DetailRow label="Last price" value={formatPrice(quote.price)} />}
      {terms && (
        <>
          <DetailRow
            label={isLimit ? 'Limit price' : 'Worst price we accept'}
            value={formatPrice(terms.capPrice)}
          />
          {isBuy && <DetailRow label="Estimated cost" value={formatCents(terms.estimatedCents)} />}
          {terms.startsAt && (
            <DetailRow label="Starts working" value={formatRelativeTime(terms.startsAt, nowMs)} />
          )}
          <DetailRow
            label="Expires"
            value={isLimit ? formatRelativeTime(terms.expiresAt, nowMs) : 'after 2 minutes'}
          />
        </>
      )}
      <DetailRow
        label="Commission"
        value="None. See our fee"
        onPress={() => navigation.navigate(ROUTES.fees)}
      />
    </Column>
  );
}
