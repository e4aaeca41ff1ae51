import { useState } from 'react';
import { TextButton } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useDeleteGoalMutation } from '../../store/api/retirementApi.js';

export function DeleteGoalButton({ accountId, onDeleted }) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteGoal, { isLoading, error }] = useDeleteGoalMutation();

  async function confirmDeletion() {
    const { data: deletedGoal } = await deleteGoal(accountId);
    if (!deletedGoal) return;
    setIsConfirming(false);
    onDeleted();
  }

  return (
    <>
      <TextButton
        label="Delete goal"
        color="loss"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this goal?"
          message="Your money and automatic contributions stay as they are."
          cancelLabel="Keep goal"
          confirmLabel="Delete"
          isDestructive
          isLoading={isLoading}
          error={error}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
