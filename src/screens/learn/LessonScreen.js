import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { NOT_ADVICE } from '../../../domain/disclosures.js';
import { COMPLETION_PCT, LESSON_CATEGORY_LABELS, formatDuration } from '../../../domain/lessons.js';
import { Badge } from '../../components/Badge.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Column, Row } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetLessonsQuery } from '../../store/api/lessonsApi.js';
import { LessonCard } from './LessonCard.js';
import { LessonPlayer } from './LessonPlayer.js';

function LessonVideo({ lesson }) {
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <EmptyState
        icon="video-off-outline"
        title="We couldn't play this video"
        message="Check your connection and try again."
        action={{ label: 'Try again', variant: 'secondary', onPress: () => setHasFailed(false) }}
      />
    );
  }
  // Unmounting the player stops it and saves its position.
  return isFocused ? <LessonPlayer lesson={lesson} onError={() => setHasFailed(true)} /> : null;
}

function LessonDetails({ lesson: { title, summary, durationSec, progress } }) {
  return (
    <Column gap={8}>
      <Text variant="title">{title}</Text>
      {Boolean(summary) && <Text color="secondary">{summary}</Text>}
      <Row spread>
        <Text variant="label" numeric>
          {formatDuration(progress.playedSec)} of {formatDuration(durationSec)} watched
        </Text>
        {progress.completed && <Badge tone="success" label="Completed" />}
      </Row>
      <ProgressBar
        label="Watched"
        color={progress.completed ? 'gainGraphic' : 'accentGraphic'}
        fraction={progress.playedSec / durationSec}
      />
      <Text variant="caption" color="secondary">
        Watch {COMPLETION_PCT}% to finish a lesson. Skipping ahead doesn't count. {NOT_ADVICE}
      </Text>
    </Column>
  );
}

export function LessonScreen({ navigation, route }) {
  const lessonsQuery = useGetLessonsQuery(undefined, { refetchOnMountOrArgChange: false });
  const lessons = lessonsQuery.currentData ?? [];
  const lessonIndex = lessons.findIndex(({ id }) => id === route.params.lessonId);
  const lesson = lessons[lessonIndex];
  const nextLesson = lessons[lessonIndex + 1];

  if (!lesson) {
    return (
      <Screen title="Lesson">
        <QueryView query={lessonsQuery}>
          {() => (
            <EmptyState
              icon="play-circle-outline"
              title="This lesson is no longer available"
              action={{ label: 'See other lessons', onPress: () => navigation.goBack() }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen title="Lesson" subtitle={LESSON_CATEGORY_LABELS[lesson.category]}>
      <LessonVideo lesson={lesson} />
      <LessonDetails lesson={lesson} />
      {nextLesson && (
        <Section title="Up next">
          <LessonCard
            lesson={nextLesson}
            onPress={() => navigation.replace(ROUTES.lesson, { lessonId: nextLesson.id })}
          />
        </Section>
      )}
    </Screen>
  );
}
