import { useState } from 'react';
import { TextButton } from '../../components/Button.js';
import { MutationDialog } from '../../components/MutationDialog.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { retirementApi } from '../../store/api/retirementApi.js';

export function DeleteGoalButton({ accountId, onDeleted }) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <TextButton
        label="Delete goal"
        color="loss"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <MutationDialog
          title="Delete this goal?"
          message="Your money and automatic contributions stay as they are."
          cancelLabel="Keep goal"
          confirmLabel="Delete"
          isDestructive
          endpoint={retirementApi.endpoints.deleteGoal}
          argument={accountId}
          onSuccess={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
