import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { resolutionSchema } from '../../../domain/reconciliation.js';
import { ConfirmDialog } from '../../../src/components/ConfirmDialog.js';
import { useToast } from '../../../src/components/Toast.js';
import { FormTextArea } from '../../components/FormTextArea.js';
import { opsApi } from '../../store/opsApi.js';

export function ResolveDialog({ differenceId, onClose }) {
  const showToast = useToast();
  const [resolveDifference, { isLoading, error }] = opsApi.useResolveDifferenceMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resolutionSchema),
    defaultValues: { note: '' },
  });

  const submitForm = handleSubmit(async ({ note }) => {
    const result = await resolveDifference({ id: differenceId, note });
    if (result.error) return;
    showToast('Difference resolved');
    onClose();
  });

  return (
    <ConfirmDialog
      title="Resolve this difference?"
      message="This records your note and moves no money. It opens again if its size changes."
      confirmLabel="Resolve"
      isLoading={isLoading}
      error={error}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <FormTextArea control={control} name="note" label="Note" autoFocus />
    </ConfirmDialog>
  );
}
