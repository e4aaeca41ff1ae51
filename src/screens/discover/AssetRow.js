import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { getTicker, getTickerTag } from '../../../domain/assets.js';
import { formatPercent, formatPrice } from '../../../domain/formatNumber.js';
import { AssetAvatar } from '../../components/AssetIdentity.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useQuote } from '../../hooks/useQuote.js';
import { useTheme } from '../../theme/theme.js';
import { MeterBadge } from '../meter/MeterBadge.js';

// Below this width in text-size units, the price sits above the change to leave room for the name.
const MIN_SINGLE_LINE_WIDTH = 360;

function getPillColors(changePct) {
  if (changePct === 0) return { background: 'field', text: 'secondary' };
  return { background: changePct > 0 ? 'gainFill' : 'lossFill', text: 'onFill' };
}

// The only part of the row that renders on a price tick.
function LivePrice({ symbol }) {
  const quote = useQuote(symbol);
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  if (!quote) return <Text color="secondary">No price yet</Text>;

  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const pillColors = getPillColors(quote.changePct);
  return (
    <View style={isStacked ? styles.stackedPrice : styles.inlinePrice}>
      <Text variant="strong" numeric>
        {formatPrice(quote.price)}
      </Text>
      <View
        style={[
          styles.pill,
          isStacked && styles.stackedPill,
          { backgroundColor: colors[pillColors.background] },
        ]}
      >
        <Text variant="label" weight="semiBold" color={pillColors.text} align="center" numeric>
          {formatPercent(quote.changePct, { signed: true })}
        </Text>
      </View>
    </View>
  );
}

export const AssetRow = memo(function AssetRow({ asset, meterLabel, isWatched, onOpen }) {
  const tag = getTickerTag(asset);
  return (
    <Touchable onPress={() => onOpen(asset.symbol)} style={styles.row}>
      <Row gap={10}>
        <AssetAvatar symbol={asset.symbol} />
        <Column fill>
          <Row gap={5}>
            <Text variant="heading" numberOfLines={1}>
              {getTicker(asset.symbol)}
            </Text>
            <MeterBadge label={meterLabel} />
            {isWatched && (
              <View role="img" aria-label="On your watchlist">
                <Icon name="star" size={14} color="accentGraphic" />
              </View>
            )}
          </Row>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {tag ? `${tag} · ${asset.name}` : asset.name}
          </Text>
        </Column>
        <LivePrice symbol={asset.symbol} />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 60 },
  inlinePrice: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stackedPrice: { alignItems: 'flex-end', gap: 2 },
  pill: { minWidth: 70, borderRadius: 6, paddingHorizontal: 6, paddingVertical: 5 },
  stackedPill: { paddingVertical: 1 },
});
