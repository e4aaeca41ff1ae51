import { isAssetMarketOpen, isQuoteStale, isToken } from '../../domain/assets.js';
import { getCurrentOrNextSession } from '../../domain/calendar.js';
import { formatClockTime, formatRelativeTime } from '../../domain/formatTime.js';
import { toIsoTime } from '../../domain/time.js';
import { useQuote } from '../hooks/useQuote.js';
import { useServerTime } from '../hooks/useServerTime.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

function describeMarket(asset, quote, nowMs) {
  const { opensAtMs, closesAtMs } = getCurrentOrNextSession(nowMs);
  if (!asset.tradable) return { icon: 'cancel', color: 'loss', text: 'Not available to trade' };
  if (!isAssetMarketOpen(asset, nowMs)) {
    const text = `Market closed until ${formatRelativeTime(toIsoTime(opensAtMs), nowMs)}`;
    return { icon: 'weather-night', color: 'secondary', text };
  }
  if (quote && isQuoteStale(quote, nowMs)) {
    return {
      icon: 'clock-alert-outline',
      color: 'accent',
      text: 'Stale price: over 15 minutes old',
    };
  }
  const text = isToken(asset)
    ? 'Trades at all hours, every day'
    : `Market open until ${formatClockTime(toIsoTime(closesAtMs))}`;
  return { icon: 'clock-check-outline', color: 'secondary', text };
}

export function MarketStatus({ asset }) {
  const { icon, color, text } = describeMarket(asset, useQuote(asset.symbol), useServerTime());
  return (
    <Row gap={6}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}
