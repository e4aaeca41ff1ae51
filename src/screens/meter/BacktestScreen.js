import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { BACKTEST_METHOD, HYPOTHETICAL_RESULTS } from '../../../domain/backtestText.js';
import { NOT_ADVICE } from '../../../domain/disclosures.js';
import { formatApproximatePrice, formatWholeDollars } from '../../../domain/formatNumber.js';
import { formatDate } from '../../../domain/formatTime.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Explanation } from '../../components/Explanation.js';
import { Column } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { TextTabs } from '../../components/TextTabs.js';
import { useGetBacktestQuery } from '../../store/api/meterApi.js';
import { GUTTER } from '../../theme/metrics.js';
import { BacktestResults } from './BacktestResults.js';
import { YearsTable } from './ComparisonTable.js';
import { useAssetLabel } from './useAssetLabel.js';

const TABS = [
  { value: 'trades', label: 'Trades' },
  { value: 'years', label: 'Years' },
  { value: 'method', label: 'Method' },
];
const TRADE_STYLES = {
  buy: { icon: 'arrow-bottom-left', verb: 'Bought' },
  sell: { icon: 'arrow-top-right', verb: 'Sold' },
};

function renderTrade({ item: trade }) {
  const { icon, verb } = TRADE_STYLES[trade.side];
  return (
    <ListRow
      icon={icon}
      title={`${verb} at ${formatApproximatePrice(trade.price)}`}
      subtitle={formatDate(trade.date)}
      value={formatWholeDollars(trade.valueCents)}
    />
  );
}

/** What a tab shows in place of trade rows. */
function TabContent({ tab, backtest }) {
  if (tab === 'method') {
    return (
      <Column gap={14}>
        {BACKTEST_METHOD.map((step) => (
          <Explanation key={step.title} {...step} />
        ))}
      </Column>
    );
  }
  if (!backtest) return null;
  if (tab === 'years') return <YearsTable backtest={backtest} />;
  return (
    <EmptyState
      icon="swap-horizontal"
      title="No trades in this range"
      message="The meter never said Buy, so the money stayed in cash."
    />
  );
}

export function BacktestScreen({ route }) {
  const { symbol } = route.params;
  const [range, setRange] = useState(route.params.range);
  const [tab, setTab] = useState('trades');
  const query = useGetBacktestQuery({ symbol, range });
  const backtest = query.currentData;
  const tradesNewestFirst = useMemo(() => [...(backtest?.trades ?? [])].reverse(), [backtest]);

  const header = (
    <Column gap={8} style={styles.header}>
      <BacktestResults query={query} range={range} onRangeChange={setRange} />
      <Text variant="caption" color="secondary">
        {HYPOTHETICAL_RESULTS} {NOT_ADVICE}
      </Text>
      <TextTabs options={TABS} value={tab} onChange={setTab} />
    </Column>
  );

  return (
    <Screen title="Backtest" subtitle={useAssetLabel(symbol)} isScrollable={false}>
      <FlatList
        data={tab === 'trades' ? tradesNewestFirst : []}
        keyExtractor={(trade) => trade.date}
        renderItem={renderTrade}
        ListHeaderComponent={header}
        ListEmptyComponent={<TabContent tab={tab} backtest={backtest} />}
        contentContainerStyle={styles.content}
        tabIndex={0}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: 24 },
  header: { marginBottom: 10 },
});
