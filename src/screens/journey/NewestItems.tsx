import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/dimensions';
import { formatAnsweredDate } from '../../domain/prayers/prayerCaptions';
import { formatCount } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import type { AnsweredPrayer, Lesson } from '../../models/Journey';
import { LessonQuote } from './LessonQuote';
import { useOpenLesson } from './useOpenLesson';

const MAX_LESSON_LINE_COUNT = 3;

export function NewestAnswers({
  prayers,
  totalCount,
}: {
  prayers: AnsweredPrayer[];
  totalCount: number;
}): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  return (
    <ListGroup>
      {prayers.map(({ id, title, date, answeredDate }) => (
        <ListRow
          key={id}
          icon="sun"
          tone="accent"
          title={title}
          subtitle={formatAnsweredDate(date, answeredDate, currentDate)}
          onPress={() => navigation.navigate('PrayerDetail', { prayerId: id })}
        />
      ))}
      {totalCount > prayers.length && (
        <Button
          variant="link"
          size="small"
          label={`Reread all ${formatCount(totalCount, 'answered prayer')}`}
          onPress={() => navigation.navigate('AnsweredPrayers')}
        />
      )}
    </ListGroup>
  );
}

export function NewestLessons({
  lessons,
  totalCount,
}: {
  lessons: Lesson[];
  totalCount: number;
}): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const openLesson = useOpenLesson();
  return (
    <ListGroup label="Newest lessons">
      {lessons.map((lesson) => (
        <AppPressable key={lesson.id} onPress={() => openLesson(lesson)} style={styles.lesson}>
          <LessonQuote lesson={lesson} currentDate={currentDate} numberOfLines={MAX_LESSON_LINE_COUNT} />
        </AppPressable>
      ))}
      {totalCount > lessons.length && (
        <Button
          variant="link"
          size="small"
          label={`Reread all ${formatCount(totalCount, 'lesson')}`}
          onPress={() => navigation.navigate('Lessons')}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ lesson: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
