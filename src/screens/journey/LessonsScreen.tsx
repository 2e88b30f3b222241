import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useLessons } from '../../hooks/useJourney';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { LessonQuote } from './LessonQuote';
import { useOpenLesson } from './useOpenLesson';

const MAX_LESSON_LINE_COUNT = 8;

export function LessonsScreen({ navigation }: ScreenProps<'Lessons'>): ReactElement {
  const currentDate = useCurrentDate();
  const openLesson = useOpenLesson();
  const lessonsQuery = useLessons();
  return (
    <Screen header={<ScreenHeader title="Lessons" />}>
      <QueryView query={lessonsQuery}>
        {(lessons) => (
          <ScreenList
            data={lessons}
            pagedQuery={lessonsQuery}
            keyExtractor={(lesson) => lesson.id}
            renderItem={({ item }) => (
              <Card onPress={() => openLesson(item)}>
                <LessonQuote lesson={item} currentDate={currentDate} numberOfLines={MAX_LESSON_LINE_COUNT} />
              </Card>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="feather"
                title="No lessons yet"
                message="The lesson of each note, and every study reflection, is kept here."
              >
                <Button label="Write a note" onPress={() => navigation.navigate('NoteEditor')} />
              </EmptyState>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
