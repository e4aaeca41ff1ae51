import { formatWeekdayDate } from '../../../domain/formatTime.js';
import { Button } from '../../components/Button.js';
import { DiscardPrompt } from '../../components/DiscardPrompt.js';
import { Screen } from '../../components/Screen.js';
import { useToast } from '../../components/Toast.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { removeRoutes } from '../../navigation/stackActions.js';
import { useUpdateScheduleMutation } from '../../store/api/transfersApi.js';
import { TransferDataLoader } from './TransferDataLoader.js';
import { DepositFields } from './TransferFields.js';
import { useTransferForm } from './useTransferForm.js';

const TITLE = 'Edit recurring deposit';

function EditScheduleForm({ navigation, schedule }) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const form = useTransferForm({ ...schedule, direction: 'deposit' });
  const [updateSchedule, { isLoading, error }] = useUpdateScheduleMutation();

  async function saveChanges() {
    const { data: saved } = await updateSchedule({ id: schedule.id, ...form.submission.request });
    if (!saved) return;
    showToast(
      saved.active
        ? `Saved. The next deposit is ${formatWeekdayDate(saved.nextRun)}.`
        : 'Saved. It stays paused until you resume it.',
    );
    removeRoutes(navigation, [ROUTES.editSchedule]);
  }

  const footer = (
    <Button
      label="Save changes"
      isLoading={isLoading}
      disabled={!isOnline || !form.canSubmit}
      onPress={saveChanges}
    />
  );

  return (
    <Screen title={TITLE} error={error} footer={footer}>
      <DepositFields form={form} isRecurringOnly />
      <DiscardPrompt hasUnsavedInput={form.isDirty} />
    </Screen>
  );
}

export function EditScheduleScreen({ navigation, route }) {
  const { schedule } = route.params;
  return (
    <TransferDataLoader title={TITLE} accountId={schedule.accountId}>
      <EditScheduleForm navigation={navigation} schedule={schedule} />
    </TransferDataLoader>
  );
}
