import { ConfirmDialog } from './ConfirmDialog.js';

/**
 * A ConfirmDialog that sends `argument` to the mutation `endpoint`, and closes only on success.
 * Other props go to ConfirmDialog.
 */
export function MutationDialog({ endpoint, argument, onSuccess, onClose, ...dialogProps }) {
  const [sendMutation, { isLoading, error }] = endpoint.useMutation();

  async function confirmMutation() {
    const result = await sendMutation(argument);
    if (result.error) return;
    onClose();
    onSuccess?.();
  }

  return (
    <ConfirmDialog
      isLoading={isLoading}
      error={error}
      onConfirm={confirmMutation}
      onCancel={onClose}
      {...dialogProps}
    />
  );
}
