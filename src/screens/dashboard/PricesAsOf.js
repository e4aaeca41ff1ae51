import { useSelector } from 'react-redux';
import { formatAsOf } from '../../../domain/formatTime.js';
import { Text } from '../../components/Text.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { selectQuote } from '../../store/quotesSlice.js';

/** Truncated to the minute, so that most ticks cause no render. */
function selectOldestQuoteMinute(state, positions) {
  const [oldestAt] = positions.map(({ symbol }) => selectQuote(state, symbol)?.asOf).sort();
  return oldestAt && `${oldestAt.slice(0, 'YYYY-MM-DDTHH:mm'.length)}:00Z`;
}

export function PricesAsOf({ positions }) {
  const nowMs = useServerTime();
  const asOf = useSelector((state) => selectOldestQuoteMinute(state, positions));
  if (!asOf) return null;
  return (
    <Text variant="caption" color="secondary">
      Prices as of {formatAsOf(asOf, nowMs)}
    </Text>
  );
}
