import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatDateTime } from '../../domain/formatTime.js';
import { ChipGroup } from './ChipGroup.js';
import { Column } from './Layout.js';
import { LineChart } from './LineChart.js';
import { QueryView } from './QueryView.js';
import { SkeletonCard } from './Skeleton.js';
import { Text } from './Text.js';

export const RANGE_DESCRIPTIONS = {
  '1D': 'today',
  '1W': 'past week',
  '1M': 'past month',
  '1Y': 'past year',
  ALL: 'all time',
};
const RANGE_OPTIONS = Object.keys(RANGE_DESCRIPTIONS).map((range) => ({
  value: range,
  label: range,
}));

/** A point's `at` is an ISO time in the short ranges, and a date in the long ones. */
export function formatPointTime({ at }) {
  return at.includes('T') ? formatDateTime(at) : formatDate(at);
}

function FilledChart({ points, getValue, isFalling, height, ...chartProps }) {
  const series = useMemo(
    () => [
      {
        values: points.map(getValue),
        color: isFalling ? 'lossGraphic' : 'gainGraphic',
        isFilled: true,
      },
    ],
    [points, getValue, isFalling],
  );
  if (points.length >= 2) return <LineChart series={series} height={height} {...chartProps} />;
  return (
    <View style={[styles.placeholder, { height }]}>
      <Text color="secondary" align="center">
        Not enough history for this range yet.
      </Text>
    </View>
  );
}

/** A scrubbable chart of a query's `points`, with its range chips. `getValue` must be stable. */
export function RangeChart({ query, range, onRangeChange, height = 150, ...chartProps }) {
  return (
    <Column gap={4}>
      <QueryView
        query={query}
        skeleton={<SkeletonCard height={height} />}
        errorTitle="We couldn't load the chart"
      >
        {({ points }) => <FilledChart points={points} height={height} {...chartProps} />}
      </QueryView>
      <ChipGroup
        label="Chart range"
        layout="spread"
        options={RANGE_OPTIONS}
        value={range}
        onChange={onRangeChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ placeholder: { justifyContent: 'center' } });
