import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../components/Banner.js';
import { IconButton } from '../../components/Button.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Column } from '../../components/Layout.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useGetActivityInfiniteQuery } from '../../store/api/accountsApi.js';
import { useExportFileMutation } from '../../store/api/filesApi.js';
import { GUTTER } from '../../theme/metrics.js';
import { ActivityRow } from './ActivityRow.js';

const KIND_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'trade', label: 'Trades' },
  { value: 'transfer', label: 'Transfers' },
  { value: 'dividend', label: 'Dividends' },
  { value: 'interest', label: 'Interest' },
  { value: 'fee', label: 'Fees' },
  { value: 'match', label: 'Match' },
];
const ALL_ACCOUNTS_OPTION = { value: undefined, label: 'All accounts' };
const CSV_FILE = { url: '/activity.csv', fileName: 'truepenny-activity.csv', mimeType: 'text/csv' };

export function ActivityScreen() {
  const isOnline = useIsOnline();
  const { accountOptions, getAccountLabel } = useAccounts();
  const [filters, setFilters] = useState({});
  const activityQuery = useGetActivityInfiniteQuery(filters);
  const [exportFile, exportResult] = useExportFileMutation();

  const exportButton = (
    <IconButton
      icon="tray-arrow-down"
      label="Export as CSV"
      disabled={!isOnline || exportResult.isLoading}
      onPress={() => exportFile({ ...CSV_FILE, params: filters })}
    />
  );
  const emptyState =
    filters.kind || filters.accountId ? (
      <EmptyState
        icon="filter-outline"
        title="Nothing matches"
        action={{ label: 'Show all activity', variant: 'secondary', onPress: () => setFilters({}) }}
      />
    ) : (
      <EmptyState
        icon="history"
        title="No activity yet"
        message="Once you add cash, every cent that moves is listed here."
      />
    );

  return (
    <Screen title="Activity" actions={exportButton} isScrollable={false}>
      <Column style={styles.filters}>
        <ErrorBanner error={exportResult.error} />
        <ChipGroup
          label="Activity type"
          layout="scroll"
          options={KIND_OPTIONS}
          value={filters.kind}
          onChange={(kind) => setFilters({ ...filters, kind })}
        />
        {accountOptions.length > 1 && (
          <ChipGroup
            label="Account"
            layout="scroll"
            options={[ALL_ACCOUNTS_OPTION, ...accountOptions]}
            value={filters.accountId}
            onChange={(accountId) => setFilters({ ...filters, accountId })}
          />
        )}
      </Column>
      <QueryList
        query={activityQuery}
        renderItem={(entry) => (
          <ActivityRow entry={entry} accountLabel={getAccountLabel(entry.accountId)} />
        )}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: GUTTER } });
