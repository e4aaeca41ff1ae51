import { useState } from 'react';
import { OutlineButton } from '../../src/components/Button.js';
import { ConfirmDialog } from '../../src/components/ConfirmDialog.js';
import { useToast } from '../../src/components/Toast.js';
import { useIsOnline } from '../../src/hooks/useIsOnline.js';

/** A button that asks, then sends the mutation `endpoint`. Other props go to ConfirmDialog. */
export function ConfirmedAction({
  label,
  endpoint,
  argument,
  successMessage,
  disabled,
  ButtonComponent = OutlineButton,
  ...dialogProps
}) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [sendMutation, { isLoading, error, reset }] = endpoint.useMutation();

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  async function confirmAction() {
    const result = await sendMutation(argument);
    if (result.error) return;
    closeDialog();
    if (successMessage) showToast(successMessage);
  }

  return (
    <>
      <ButtonComponent
        label={label}
        disabled={disabled || !isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          confirmLabel={label}
          isLoading={isLoading}
          error={error}
          onConfirm={confirmAction}
          onCancel={closeDialog}
          {...dialogProps}
        />
      )}
    </>
  );
}
