import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { getChangeColor } from '../../components/tones.js';
import { useTheme } from '../../theme/theme.js';
import { formatPoints } from './meterFormat.js';

const MAX_BAR_WIDTH = 44;
const BAR_HEIGHT = 6;

/** Bars compare the factors that vary. The baseline would dwarf them, so it has none. */
function getBarWidth(factor, sortedFactors) {
  const varyingFactors = sortedFactors.filter(({ group }) => group !== 'baseline');
  if (!varyingFactors.includes(factor) || factor.contribution === 0) return 0;
  return MAX_BAR_WIDTH * Math.abs(factor.contribution / varyingFactors[0].contribution);
}

/** `isDetailed` adds the factor's name, value and weight, and a decimal place. */
export function FactorRow({ factor, allFactors, isDetailed }) {
  const { colors } = useTheme();
  const { name, description, value, weight, contribution } = factor;
  const decimals = isDetailed ? 1 : 0;
  const points = Number(contribution.toFixed(decimals));
  const pointsText = formatPoints(points, decimals);
  const barStyle = {
    width: getBarWidth(factor, allFactors),
    backgroundColor: points > 0 ? colors.gainGraphic : colors.lossGraphic,
  };

  return (
    <Row accessible role="group" aria-label={`${description}: ${pointsText} points`}>
      <Column fill>
        <Text variant="label" weight={isDetailed ? 'medium' : 'regular'}>
          {description}
        </Text>
        {isDetailed && factor.group !== 'baseline' && (
          <Text variant="caption" color="secondary">
            {`${name}\nValue ${formatPoints(value, 2)} × weight ${formatPoints(weight, 2)}`}
          </Text>
        )}
      </Column>
      {points !== 0 && barStyle.width > 0 && <View style={[styles.bar, barStyle]} />}
      <Text
        variant="label"
        weight="semiBold"
        color={getChangeColor(points)}
        align="right"
        numeric
        style={isDetailed ? styles.detailedPoints : styles.points}
      >
        {pointsText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minWidth: BAR_HEIGHT / 2, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  points: { minWidth: 30 },
  detailedPoints: { minWidth: 40 },
});
