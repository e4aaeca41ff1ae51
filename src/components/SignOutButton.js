import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { signOut } from '../store/sessionThunks.js';
import { Button } from './Button.js';
import { ConfirmDialog } from './ConfirmDialog.js';

/** Props go to the Button. */
export function SignOutButton(buttonProps) {
  const dispatch = useDispatch();
  const [step, setStep] = useState('idle');

  function confirmSignOut() {
    setStep('signingOut');
    dispatch(signOut());
  }

  return (
    <>
      <Button
        variant="destructive"
        label="Sign out"
        onPress={() => setStep('confirming')}
        {...buttonProps}
      />
      {step !== 'idle' && (
        <ConfirmDialog
          title="Sign out?"
          message="Any open orders, alerts and recurring deposits keep running."
          confirmLabel="Sign out"
          isDestructive
          isLoading={step === 'signingOut'}
          onConfirm={confirmSignOut}
          onCancel={() => setStep('idle')}
        />
      )}
    </>
  );
}
