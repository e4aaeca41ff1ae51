import { useState } from 'react';
import { LESSON_CATEGORY_LABELS, formatDuration } from '../../../domain/lessons.js';
import { Badge } from '../../../src/components/Badge.js';
import { Button, OutlineButton } from '../../../src/components/Button.js';
import { TextCell } from '../../components/cells.js';
import { ConfirmedAction } from '../../components/ConfirmedAction.js';
import { Page } from '../../components/Page.js';
import { QueryTable } from '../../components/QueryTable.js';
import { QUEUE_POLLING, opsApi } from '../../store/opsApi.js';
import { LessonEditor } from './LessonEditor.js';

const NEW_LESSON = {
  title: '',
  summary: '',
  category: 'basics',
  videoUrl: '',
  durationSec: '',
  order: '',
  published: false,
};
const EMPTY_STATE = {
  icon: 'school-outline',
  title: 'No lessons yet',
  message: 'Choose New lesson to add the first one.',
};

const LESSON_COLUMNS = [
  {
    title: 'Lesson',
    render: ({ title, summary }) => <TextCell variant="strong" text={title} caption={summary} />,
  },
  {
    title: 'Category',
    width: 80,
    render: ({ category }) => <TextCell text={LESSON_CATEGORY_LABELS[category]} />,
  },
  { title: 'Order', width: 50, render: ({ order }) => <TextCell text={order} /> },
  {
    title: 'Length',
    width: 60,
    render: ({ durationSec }) => <TextCell text={formatDuration(durationSec)} />,
  },
  {
    title: 'Status',
    width: 80,
    render: ({ published }) =>
      published ? <Badge label="Published" tone="success" /> : <Badge label="Draft" />,
  },
];

function LessonActions({ lesson, onEdit }) {
  return (
    <>
      <OutlineButton label="Edit" onPress={() => onEdit(lesson)} />
      <ConfirmedAction
        label="Delete"
        title={`Delete "${lesson.title}"?`}
        message="Everyone's progress in it is deleted too. To hide it and keep that, unpublish it instead."
        isDestructive
        endpoint={opsApi.endpoints.deleteLesson}
        argument={lesson.id}
        successMessage="Lesson deleted"
      />
    </>
  );
}

export function LessonsPage() {
  const [editedLesson, setEditedLesson] = useState(null);
  const query = opsApi.useGetEditableLessonsInfiniteQuery(undefined, QUEUE_POLLING);
  if (editedLesson) {
    return <LessonEditor lesson={editedLesson} onClose={() => setEditedLesson(null)} />;
  }

  const actionColumn = {
    title: 'Actions',
    width: 135,
    render: (lesson) => <LessonActions lesson={lesson} onEdit={setEditedLesson} />,
  };
  return (
    <Page
      title="Lessons"
      description="Published lessons appear in the app's Learn tab, in this order."
      action={<Button compact label="New lesson" onPress={() => setEditedLesson(NEW_LESSON)} />}
    >
      <QueryTable
        label="Lessons"
        query={query}
        columns={[...LESSON_COLUMNS, actionColumn]}
        emptyState={EMPTY_STATE}
      />
    </Page>
  );
}
