import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { calculateChange } from '../../../domain/portfolio.js';
import { Icon } from '../../components/Icon.js';
import { ChangeLine } from '../../components/KeyFigure.js';
import { Column, Row } from '../../components/Layout.js';
import { Text, estimateMinimumWidth } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { preferencesChanged, selectAreBalancesHidden } from '../../store/preferencesSlice.js';
import { TEXT_VARIANTS } from '../../theme/typography.js';
import { useTotalValueCents } from './useTotalValueCents.js';

export function HideBalancesButton() {
  const dispatch = useDispatch();
  const areBalancesHidden = useSelector(selectAreBalancesHidden);
  return (
    <Touchable
      aria-label={areBalancesHidden ? 'Show balances' : 'Hide balances'}
      onPress={() => dispatch(preferencesChanged({ areBalancesHidden: !areBalancesHidden }))}
      style={styles.hideButton}
    >
      <Row gap={6}>
        <Text color="secondary">Total value</Text>
        <Icon
          name={areBalancesHidden ? 'eye-off-outline' : 'eye-outline'}
          size={17}
          color="secondary"
        />
      </Row>
    </Touchable>
  );
}

/** The live total, or the total at `scrubbedPoint` while a finger is on the chart. */
export function TotalValue({ dashboard, scrubbedPoint }) {
  const { formatBalance } = useBalanceFormat();
  const liveValueCents = useTotalValueCents(dashboard);
  const valueText = formatBalance(scrubbedPoint?.valueCents ?? liveValueCents);
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const scale = Math.min(1, availableWidth / estimateMinimumWidth(valueText, 'display'));

  function measureWidth({ nativeEvent: { layout } }) {
    // A hidden screen measures 0.
    if (layout.width > 0) setAvailableWidth(layout.width);
  }

  return (
    <Column
      fill
      onLayout={measureWidth}
      accessible
      role="group"
      aria-label={`Total value: ${valueText}`}
    >
      <Text variant="display" numeric style={{ fontSize: scale * TEXT_VARIANTS.display.fontSize }}>
        {valueText}
      </Text>
    </Column>
  );
}

/** The gain from the first of `points` to the last. With `isLive`, it runs on to the live total. */
export function ValueChange({ dashboard, points, isLive, caption }) {
  const { formatBalance } = useBalanceFormat();
  const current = {
    valueCents: useTotalValueCents(dashboard),
    netDepositCents: dashboard.netDepositCents,
  };
  if (points.length === 0) return <Text color="secondary">{caption}</Text>;

  const { changeCents, changePct } = calculateChange(isLive ? [...points, current] : points);
  return (
    <ChangeLine
      change={changeCents}
      changeText={formatBalance(changeCents, { signed: true })}
      changePct={changePct}
      caption={caption}
    />
  );
}

const styles = StyleSheet.create({
  // The 44-high target reaches down over the figure, so that the label stays close to it.
  hideButton: { alignSelf: 'flex-start', paddingBottom: 24, marginBottom: -26, zIndex: 1 },
});
