import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { getChangeColor } from '../../components/tones.js';
import { formatReturn } from './meterFormat.js';

function ComparisonRow({ label, meter, hold, meterColor, holdColor, ...rowProps }) {
  return (
    <Row gap={4} {...rowProps}>
      <Text color="secondary" style={styles.wideCell}>
        {label}
      </Text>
      <Text variant="strong" color={meterColor} align="right" numeric style={styles.narrowCell}>
        {meter}
      </Text>
      <Text variant="strong" color={holdColor} align="right" numeric style={styles.wideCell}>
        {hold}
      </Text>
    </Row>
  );
}

function ComparisonTable({ rows, gap }) {
  return (
    <Column gap={gap}>
      <ComparisonRow aria-hidden meter="Meter" hold="Buy and hold" />
      {rows.map((row) => (
        <ComparisonRow
          key={row.label}
          accessible
          role="group"
          aria-label={`${row.label}: meter ${row.meter}, buy and hold ${row.hold}`}
          {...row}
        />
      ))}
    </Column>
  );
}

const METRIC_FORMATTERS = {
  'Yearly return': ({ yearlyReturnPct }) =>
    yearlyReturnPct === null ? 'Too new' : formatReturn(yearlyReturnPct),
  'Worst fall': ({ worstFallPct }) => formatReturn(-worstFallPct),
  Trades: ({ tradeCount }) => String(tradeCount),
};

export function MetricsTable({ backtest }) {
  const rows = Object.entries(METRIC_FORMATTERS).map(([label, formatMetric]) => ({
    label,
    meter: formatMetric(backtest.meter),
    hold: formatMetric(backtest.hold),
  }));
  return <ComparisonTable rows={rows} gap={6} />;
}

export function YearsTable({ backtest }) {
  const rows = backtest.years.map(({ year, meterReturnPct, holdReturnPct }) => ({
    label: String(year),
    meter: formatReturn(meterReturnPct),
    meterColor: getChangeColor(meterReturnPct.toFixed(1)),
    hold: formatReturn(holdReturnPct),
    holdColor: getChangeColor(holdReturnPct.toFixed(1)),
  }));
  return (
    <Column gap={14}>
      <ComparisonTable rows={rows.reverse()} gap={14} />
      <Text variant="caption" color="secondary">
        The first and last years count only the dates tested.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ wideCell: { flex: 3 }, narrowCell: { flex: 2 } });
