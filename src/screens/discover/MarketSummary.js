import { useSelector } from 'react-redux';
import { isStockMarketOpen } from '../../../domain/calendar.js';
import { formatAsOf } from '../../../domain/formatTime.js';
import { MINUTE_MS, toIsoTime } from '../../../domain/time.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { selectQuote } from '../../store/quotesSlice.js';

// Rounded to the minute that is shown, so that ticks within it cause no render.
function selectLatestQuoteMinuteMs(state, assets) {
  const latestTime = assets
    .map(({ symbol }) => selectQuote(state, symbol)?.asOf ?? '')
    .reduce((latest, asOf) => (asOf > latest ? asOf : latest), '');
  return latestTime ? Math.floor(Date.parse(latestTime) / MINUTE_MS) * MINUTE_MS : null;
}

export function MarketSummary({ assets }) {
  const nowMs = useServerTime();
  const quoteTimeMs = useSelector((state) => selectLatestQuoteMinuteMs(state, assets));
  const marketState = isStockMarketOpen(nowMs) ? 'Market open' : 'Stock market closed';
  const asOf = quoteTimeMs === null ? '' : ` · as of ${formatAsOf(toIsoTime(quoteTimeMs), nowMs)}`;
  return (
    <Row spread wrap>
      <Text variant="caption" color="secondary">
        {marketState + asOf}
      </Text>
      <Text variant="caption" color="secondary">
        Not financial advice
      </Text>
    </Row>
  );
}
