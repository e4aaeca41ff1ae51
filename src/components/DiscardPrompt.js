import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog.js';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function DiscardDialog({ title = 'Discard your changes?', ...dialogProps }) {
  return (
    <ConfirmDialog
      title={title}
      message="What you entered won't be kept."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      {...dialogProps}
    />
  );
}

/** Asks before Back discards typed text. Leaving by popTo, replace or reset does not ask. */
export function DiscardPrompt({ hasUnsavedInput, title }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  function discardInput() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) return null;
  return (
    <DiscardDialog title={title} onCancel={() => setBlockedAction(null)} onConfirm={discardInput} />
  );
}
