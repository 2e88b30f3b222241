import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenFooter } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { TabHeader } from '../../components/TabHeader';
import { CONTENT_COLUMN, SPACING } from '../../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { getDailyContent } from '../../domain/daily/getDailyContent';
import { formatDate } from '../../domain/dates/formatDates';
import { useActiveStudySession } from '../../hooks/useStudySessions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useFollowUp } from '../../hooks/useFollowUp';
import { DailyReadings } from './DailyReadings';
import { FirstNoteCard } from './FirstNoteCard';
import { FollowUpCard } from './FollowUpCard';
import { PromiseHero } from './PromiseHero';
import { ResumeStudyCard } from './ResumeStudyCard';

/** The window width at which "Wednesday, September 30" fits beside the header's buttons. */
const LONG_DATE_MIN_WIDTH = 375;

export function TodayScreen(): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const { promiseRef, thought, wordStrongId } = getDailyContent(currentDate);
  const followUpQuery = useFollowUp(currentDate);
  const activeSession = useActiveStudySession().data;
  const { width, fontScale } = useWindowDimensions();
  const dateStyle =
    width / Math.min(fontScale, BAR_MAX_FONT_SCALE) >= LONG_DATE_MIN_WIDTH ? 'long' : 'weekday';
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen
      header={<TabHeader title={formatDate(currentDate, dateStyle)} />}
      footer={
        <ScreenFooter>
          <ButtonRow
            buttons={[
              {
                label: 'New note',
                icon: 'edit-3',
                variant: 'tonal',
                onPress: () => navigation.navigate('NoteEditor'),
              },
              activeSession
                ? { label: 'Resume study', icon: 'clock', onPress: () => navigation.navigate('StudySession') }
                : { label: 'Start study', icon: 'clock', onPress: () => navigation.navigate('StudySetup') },
            ]}
          />
        </ScreenFooter>
      }
    >
      <ScrollView ref={scrollRef}>
        <PromiseHero promiseRef={promiseRef} />
        <Stack style={styles.content}>
          <AppText variant="note">{thought}</AppText>
          {activeSession && <ResumeStudyCard session={activeSession} />}
          {!followUpQuery.isPending && (
            <QueryView query={followUpQuery} layout="inline">
              {(followUp) =>
                followUp ? <FollowUpCard followUp={followUp} currentDate={currentDate} /> : <FirstNoteCard />
              }
            </QueryView>
          )}
          <DailyReadings currentDate={currentDate} wordStrongId={wordStrongId} />
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, padding: SPACING.lg },
});
