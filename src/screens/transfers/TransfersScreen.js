import { EmptyState } from '../../components/EmptyState.js';
import { Column } from '../../components/Layout.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useGetTransfersInfiniteQuery } from '../../store/api/transfersApi.js';
import { BankList } from './BankList.js';
import { ScheduleList } from './ScheduleList.js';
import { TransferButtons } from './TransferButtons.js';
import { TransferRow } from './TransferRow.js';
import { UnansweredTransferBanner } from './UnansweredTransferBanner.js';

export function TransfersScreen() {
  const query = useGetTransfersInfiniteQuery();
  const { getAccountLabel } = useAccounts();

  return (
    <Screen title="Transfers" isScrollable={false} footer={<TransferButtons />}>
      <QueryList
        query={query}
        header={
          <Column gap={18}>
            <UnansweredTransferBanner />
            <Column gap={4}>
              <BankList />
              <ScheduleList />
            </Column>
            <Section title="History" />
          </Column>
        }
        renderItem={(transfer) => (
          <TransferRow transfer={transfer} accountLabel={getAccountLabel(transfer.accountId)} />
        )}
        emptyState={
          <EmptyState
            icon="swap-vertical"
            title="No transfers yet"
            message="Add as little as $5, and follow it here until it arrives."
          />
        }
      />
    </Screen>
  );
}
