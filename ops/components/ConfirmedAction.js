import { useState } from 'react';
import { OutlineButton } from '../../src/components/Button.js';
import { MutationDialog } from '../../src/components/MutationDialog.js';
import { useToast } from '../../src/components/Toast.js';
import { useIsOnline } from '../../src/hooks/useIsOnline.js';

/** A button that asks, then sends a mutation. Other props go to MutationDialog. */
export function ConfirmedAction({
  label,

  successMessage,
  disabled,
  ButtonComponent = OutlineButton,
  ...dialogProps
}) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ButtonComponent
        label={label}
        disabled={disabled || !isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <MutationDialog
          confirmLabel={label}
          onSuccess={() => successMessage && showToast(successMessage)}
          onClose={() => setIsConfirming(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}
