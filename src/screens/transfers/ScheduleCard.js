import { useNavigation } from '@react-navigation/native';
import { describeBank } from '../../../domain/bankLinks.js';
import { formatCents } from '../../../domain/formatNumber.js';
import { formatWeekdayDate } from '../../../domain/formatTime.js';
import { PAUSE_REASON_TEXTS, describeRecurrence } from '../../../domain/schedules.js';
import { Badge } from '../../components/Badge.js';
import { OutlineButton } from '../../components/Button.js';
import { Card, Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { FieldError } from '../../components/TextField.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetBankLinksQuery, useUpdateScheduleMutation } from '../../store/api/transfersApi.js';
import { describeTransfer } from './transferText.js';

export function ScheduleCard({ schedule, onCancel }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { getAccountLabel } = useAccounts();
  const [updateSchedule, { isLoading, error, reset: clearError }] = useUpdateScheduleMutation();
  const { id, accountId, amountCents, active, nextRun, pauseReason } = schedule;
  const bank = useGetBankLinksQuery().data?.find((bankLink) => bankLink.id === schedule.bankLinkId);

  function openEditor() {
    clearError();
    navigation.navigate(ROUTES.editSchedule, { schedule });
  }

  const actions = [
    { label: 'Edit', onPress: openEditor },
    { label: active ? 'Pause' : 'Resume', onPress: () => updateSchedule({ id, active: !active }) },
    { label: 'Cancel', color: 'loss', onPress: () => onCancel(schedule) },
  ];

  return (
    <Card gap={10}>
      <Column gap={2}>
        <Row spread>
          <Text variant="heading">
            {formatCents(amountCents)} to {getAccountLabel(accountId)}
          </Text>
          <Badge label={active ? 'Active' : 'Paused'} tone={active ? 'success' : 'warning'} />
        </Row>
        <Text variant="caption" color="secondary">
          {describeRecurrence(schedule)}
          {active && ` · Next on ${formatWeekdayDate(nextRun)}`}
        </Text>
        {bank && (
          <Text variant="caption" color="secondary">
            From {describeBank(bank)}
          </Text>
        )}
        {pauseReason !== null && <Text variant="label">{PAUSE_REASON_TEXTS[pauseReason]}</Text>}
      </Column>
      <FieldError message={error?.message} />
      <Row>
        {actions.map((action) => (
          <OutlineButton
            key={action.label}
            fill
            aria-label={`${action.label} ${describeTransfer(schedule)}`}
            disabled={!isOnline || isLoading}
            {...action}
          />
        ))}
      </Row>
    </Card>
  );
}
