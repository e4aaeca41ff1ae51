import { useEffect, useState } from 'react';
import { LESSON_CATEGORIES, LESSON_CATEGORY_OPTIONS } from '../../../domain/lessons.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Column } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton, SkeletonCard } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { TextTabs } from '../../components/TextTabs.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetLessonsQuery } from '../../store/api/lessonsApi.js';
import { LessonCard } from './LessonCard.js';

function LessonList({ lessons, onOpen }) {
  if (lessons.length === 0) {
    return (
      <EmptyState
        icon="play-circle-outline"
        title="No lessons here yet"
        message="New lessons appear as we publish them. Check back soon."
      />
    );
  }
  const completedCount = lessons.filter(({ progress }) => progress.completed).length;
  return (
    <>
      <Column gap={8}>
        <Text color="secondary">
          {completedCount} of {lessons.length} finished
        </Text>
        <ProgressBar label="Lessons finished" fraction={completedCount / lessons.length} />
      </Column>
      {lessons.map((lesson) => (
        <LessonCard key={lesson.id} lesson={lesson} onPress={() => onOpen(lesson.id)} />
      ))}
    </>
  );
}

function LessonListSkeleton() {
  return (
    <>
      <Skeleton height={36} />
      <SkeletonCard height={126} />
      <SkeletonCard height={126} />
    </>
  );
}

export function LearnScreen({ navigation }) {
  const [category, setCategory] = useState(LESSON_CATEGORIES[0]);
  const lessonsQuery = useGetLessonsQuery();
  const { refetch } = lessonsQuery;

  // The tab stays mounted, and publishing a lesson sends no event.
  useEffect(() => navigation.addListener('tabPress', refetch), [navigation, refetch]);

  return (
    <Screen title="Learn" isRefreshable>
      <TextTabs options={LESSON_CATEGORY_OPTIONS} value={category} onChange={setCategory} />
      <QueryView query={lessonsQuery} skeleton={<LessonListSkeleton />}>
        {(lessons) => (
          <LessonList
            lessons={lessons.filter((lesson) => lesson.category === category)}
            onOpen={(lessonId) => navigation.navigate(ROUTES.lesson, { lessonId })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
