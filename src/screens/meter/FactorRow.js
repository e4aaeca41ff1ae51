import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { getChangeColor } from '../../components/tones.js';
import { useTheme } from '../../theme/theme.js';
import { formatPoints } from './meterFormat.js';

const MAX_BAR_WIDTH = 56;
const BAR_HEIGHT = 6;

/** The bar is drawn to the scale of `largestFactor`. `isDetailed` adds the name and a decimal. */
export function FactorRow({ factor, largestFactor, isDetailed }) {
  const { colors } = useTheme();
  const { name, description, contribution } = factor;
  const decimals = isDetailed ? 1 : 0;
  const points = Number(contribution.toFixed(decimals));
  const pointsText = formatPoints(points, decimals);
  const barStyle = {
    width: MAX_BAR_WIDTH * Math.abs(contribution / largestFactor.contribution),
    backgroundColor: points > 0 ? colors.gainGraphic : colors.lossGraphic,
  };

  return (
    <Row accessible role="group" aria-label={`${description}: ${pointsText} points`}>
      <Column fill>
        <Text variant="label" weight={isDetailed ? 'medium' : 'regular'}>
          {description}
        </Text>
        {isDetailed && (
          <Text variant="caption" color="secondary">
            {name}
          </Text>
        )}
      </Column>
      {points !== 0 && <View style={[styles.bar, barStyle]} />}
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
