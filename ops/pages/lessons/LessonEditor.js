import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { lessonSchema } from '../../../domain/lessons.js';
import { ErrorBanner } from '../../../src/components/Banner.js';
import { Button } from '../../../src/components/Button.js';
import { DiscardDialog } from '../../../src/components/DiscardPrompt.js';
import { Column, Row } from '../../../src/components/Layout.js';
import { useToast } from '../../../src/components/Toast.js';
import { useIsOnline } from '../../../src/hooks/useIsOnline.js';
import { Page } from '../../components/Page.js';
import { opsApi } from '../../store/opsApi.js';
import { LessonFields } from './LessonFields.js';

/** Has the browser ask before the tab is closed or reloaded. */
function useUnloadPrompt(hasUnsavedInput) {
  useEffect(() => {
    if (!hasUnsavedInput) return;
    const preventUnload = (event) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasUnsavedInput]);
}

/** Edits `lesson`, or creates it if it has no id. */
export function LessonEditor({ lesson, onClose }) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [saveLesson, { isLoading, error }] = opsApi.useSaveLessonMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(lessonSchema),
    defaultValues: {
      ...lesson,
      durationSec: String(lesson.durationSec),
      order: String(lesson.order),
    },
  });
  useUnloadPrompt(formState.isDirty);

  const submitForm = handleSubmit(async (fields) => {
    const result = await saveLesson({ ...fields, id: lesson.id });
    if (result.error) return;
    showToast(fields.published ? 'Lesson published' : 'Draft saved');
    onClose();
  });

  return (
    <Page
      title={lesson.id ? 'Edit lesson' : 'New lesson'}
      description="Customers see a lesson only while it is published."
    >
      <Column gap={16} style={styles.form}>
        <LessonFields control={control} />
        <ErrorBanner error={error} />
        <Row gap={10}>
          <Button
            compact
            label="Save lesson"
            isLoading={isLoading}
            disabled={!isOnline}
            onPress={submitForm}
          />
          <Button
            compact
            variant="secondary"
            label="Cancel"
            onPress={formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
          />
        </Row>
      </Column>
      {isConfirmingDiscard && (
        <DiscardDialog onCancel={() => setIsConfirmingDiscard(false)} onConfirm={onClose} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ form: { maxWidth: 620 } });
