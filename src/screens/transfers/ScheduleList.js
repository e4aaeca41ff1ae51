import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { TextButton } from '../../components/Button.js';
import { Column } from '../../components/Layout.js';
import { MutationDialog } from '../../components/MutationDialog.js';
import { QueryView } from '../../components/QueryView.js';
import { Section } from '../../components/Section.js';
import { SkeletonRows } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { transfersApi, useGetSchedulesQuery } from '../../store/api/transfersApi.js';
import { ScheduleCard } from './ScheduleCard.js';
import { describeTransfer } from './transferText.js';

function CancelScheduleDialog({ schedule, onClose }) {
  return (
    <MutationDialog
      title={`Cancel your ${describeTransfer(schedule)}?`}
      message="We won't make any more. A deposit already on its way still arrives."
      cancelLabel="Keep it"
      confirmLabel="Cancel it"
      isDestructive
      endpoint={transfersApi.endpoints.cancelSchedule}
      argument={schedule.id}
      onClose={onClose}
    />
  );
}

export function ScheduleList() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useGetSchedulesQuery();
  const [scheduleToCancel, setScheduleToCancel] = useState(null);

  function openNewSchedule() {
    navigation.navigate(ROUTES.newTransfer, { direction: 'deposit', frequency: 'weekly' });
  }

  function renderSchedules(schedules) {
    if (schedules.length === 0) {
      return <Text color="secondary">Add $5 or more automatically, every week or month.</Text>;
    }
    return schedules.map((schedule) => (
      <ScheduleCard key={schedule.id} schedule={schedule} onCancel={setScheduleToCancel} />
    ));
  }

  return (
    <Section
      title="Recurring deposits"
      gap={0}
      action={<TextButton label="Set one up" disabled={!isOnline} onPress={openNewSchedule} />}
    >
      <Column gap={8}>
        <QueryView query={query} skeleton={<SkeletonRows rowCount={1} />}>
          {renderSchedules}
        </QueryView>
      </Column>
      {scheduleToCancel && (
        <CancelScheduleDialog
          schedule={scheduleToCancel}
          onClose={() => setScheduleToCancel(null)}
        />
      )}
    </Section>
  );
}
