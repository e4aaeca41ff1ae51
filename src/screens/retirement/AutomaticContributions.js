import { useNavigation } from '@react-navigation/native';
import { formatCents } from '../../../domain/formatNumber.js';
import { formatWeekdayDate } from '../../../domain/formatTime.js';
import { describeRecurrence } from '../../../domain/schedules.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryView } from '../../components/QueryView.js';
import { Section } from '../../components/Section.js';
import { SkeletonRows } from '../../components/Skeleton.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetSchedulesQuery } from '../../store/api/transfersApi.js';

function ScheduleRows({ account, schedules, monthlyCents }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function openScheduleForm() {
    navigation.navigate(ROUTES.newTransfer, {
      direction: 'deposit',
      accountId: account.id,
      frequency: 'monthly',
      amountCents: monthlyCents || undefined,
    });
  }

  if (schedules.length === 0) {
    return (
      <ListRow
        icon="plus"
        title="Set up automatic contributions"
        subtitle={
          monthlyCents
            ? `Your goal counts on ${formatCents(monthlyCents)} a month`
            : 'Weekly or monthly, from $5'
        }
        disabled={!isOnline || account.status !== 'active'}
        onPress={openScheduleForm}
      />
    );
  }
  return schedules.map((schedule) => (
    <ListRow
      key={schedule.id}
      icon="calendar-sync-outline"
      title={describeRecurrence(schedule)}
      subtitle={schedule.active ? `Next on ${formatWeekdayDate(schedule.nextRun)}` : 'Paused'}
      value={formatCents(schedule.amountCents)}
      note="Manage"
      noteColor="accent"
      onPress={() => navigation.navigate(ROUTES.transfers)}
    />
  ));
}

export function AutomaticContributions({ account, goal }) {
  const schedulesQuery = useGetSchedulesQuery();
  return (
    <Section title="Automatic contributions" gap={2}>
      <QueryView query={schedulesQuery} skeleton={<SkeletonRows rowCount={1} />}>
        {(schedules) => (
          <ScheduleRows
            account={account}
            schedules={schedules.filter(({ accountId }) => accountId === account.id)}
            monthlyCents={goal?.monthlyCents}
          />
        )}
      </QueryView>
    </Section>
  );
}
