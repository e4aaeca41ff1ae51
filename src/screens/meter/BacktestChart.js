import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { formatWholeDollars } from '../../../domain/formatNumber.js';
import { formatDate } from '../../../domain/formatTime.js';
import { Column, Row } from '../../components/Layout.js';
import { LineChart } from '../../components/LineChart.js';
import { Text } from '../../components/Text.js';
import { useTheme } from '../../theme/theme.js';

const STRATEGIES = [
  { name: 'Following the meter', field: 'meterCents', color: 'accentGraphic', textColor: 'accent' },
  {
    name: 'Buy and hold',
    field: 'holdCents',
    color: 'neutralGraphic',
    textColor: 'secondary',
    isDashed: true,
  },
];

function StrategyValue({ strategy, point }) {
  const { colors } = useTheme();
  const value = formatWholeDollars(point[strategy.field]);
  return (
    <Column accessible role="group" aria-label={`${strategy.name}: ${value}`} style={styles.value}>
      <Row gap={4}>
        <Svg width={11} height={2}>
          <Line
            x2={11}
            y1={1}
            y2={1}
            stroke={colors[strategy.color]}
            strokeWidth={2}
            strokeDasharray={strategy.isDashed ? '4 3' : undefined}
          />
        </Svg>
        <Text variant="caption" color={strategy.textColor}>
          {strategy.name}
        </Text>
      </Row>
      <Text variant="headline" numeric>
        {value}
      </Text>
    </Column>
  );
}

function describeSimulation({ from, simulatedFrom }) {
  const start = simulatedFrom > from ? ` from ${formatDate(simulatedFrom)} on` : '';
  return `These results use simulated prices${start}.`;
}

/** Both curves and their ending values. Scrubbing shows the values on an earlier date. */
export function BacktestChart({ backtest }) {
  const { curve, from, startCents } = backtest;
  const [scrubIndex, setScrubIndex] = useState(null);
  const point = curve[scrubIndex] ?? curve.at(-1);
  const series = useMemo(
    () =>
      STRATEGIES.map(({ field, color, isDashed }) => ({
        values: curve.map((curvePoint) => curvePoint[field]),
        color,
        isDashed,
      })),
    [curve],
  );

  return (
    <Column gap={6}>
      <Text variant="label" weight="regular" color="secondary">
        {formatWholeDollars(startCents)} after our fee, before tax{'\n'}
        {formatDate(from)} to {formatDate(point.date)}
      </Text>
      <Row wrap>
        {STRATEGIES.map((strategy) => (
          <StrategyValue key={strategy.field} strategy={strategy} point={point} />
        ))}
      </Row>
      <LineChart
        label="Chart of following the meter against buy and hold"
        series={series}
        height={140}
        scrubIndex={scrubIndex}
        onScrub={setScrubIndex}
      />
      {backtest.isSimulated && (
        <Text variant="caption" color="accent">
          {describeSimulation(backtest)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1, minWidth: '45%' } });
