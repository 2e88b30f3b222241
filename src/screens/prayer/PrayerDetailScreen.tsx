import { type ReactElement, useState } from 'react';

import { AppText } from '../../components/AppText';
import { BodyText } from '../../components/BodyText';
import { LessonCard } from '../../components/LessonCard';
import { ActionSheet } from '../../components/modals/ActionSheet';
import { ReminderGroup } from '../../components/reminders/ReminderGroup';
import { Screen } from '../../components/Screen';
import { HeaderButton, ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { formatAnsweredDate, formatPastDate } from '../../domain/prayers/prayerCaptions';
import { formatCount, joinCaption } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useOpenReader } from '../../hooks/useOpenReader';
import { usePrayerActions } from '../../hooks/usePrayerActions';
import { usePrayer } from '../../hooks/usePrayers';
import type { Prayer } from '../../models/Prayer';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { LockNowButton } from './LockNowButton';
import { PrayedDayCalendar } from './PrayedDayCalendar';
import { PrayerDetailFooter } from './PrayerDetailFooter';
import { PrayerText } from './PrayerText';
import { UnavailablePrayerScreen } from './UnavailablePrayerScreen';

function PrayerMenu({ prayer, onClose }: { prayer: Prayer; onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  const { archivePrayer, trashPrayer } = usePrayerActions(prayer);

  function deletePrayer(): void {
    navigation.goBack();
    trashPrayer();
  }

  return (
    <ActionSheet
      title={prayer.title}
      onClose={onClose}
      actions={[
        prayer.status === 'active' && {
          icon: 'archive',
          title: 'Archive',
          subtitle: 'Take it off your list, and keep it',
          onPress: archivePrayer,
        },
        {
          icon: 'trash-2',
          tone: 'error',
          title: 'Delete',
          subtitle: 'Stays in the trash for 30 days',
          onPress: deletePrayer,
        },
      ]}
    />
  );
}

function PrayerDetail({ prayer }: { prayer: Prayer }): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const openReader = useOpenReader();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const caption = joinCaption(
    prayer.status === 'archived' && 'Archived',
    `Since ${formatPastDate(prayer.date, currentDate)}`,
    prayer.prayedDayCount > 0 && `Prayed ${formatCount(prayer.prayedDayCount, 'day')}`,
  );
  const headerActions = (
    <>
      {prayer.isPrivate && <LockNowButton />}
      <HeaderButton
        icon="edit-2"
        label="Edit"
        onPress={() => navigation.navigate('PrayerEditor', { prayerId: prayer.id })}
      />
      <HeaderButton icon="more-vertical" label="More" onPress={() => setIsMenuOpen(true)} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader actions={headerActions} />}
      footer={<PrayerDetailFooter prayer={prayer} currentDate={currentDate} />}
    >
      <ScrollContent>
        <PrayerText prayer={prayer} caption={caption} />
        {prayer.answeredDate && (
          <LessonCard icon="sun" label={formatAnsweredDate(prayer.date, prayer.answeredDate, currentDate)}>
            {prayer.answerText === '' ? (
              <AppText variant="lesson">Thanks be to God.</AppText>
            ) : (
              <BodyText body={prayer.answerText} onOpenReference={openReader} />
            )}
          </LessonCard>
        )}
        <PrayedDayCalendar
          prayerId={prayer.id}
          initialDate={prayer.status === 'active' ? currentDate : (prayer.lastPrayedDate ?? prayer.date)}
          currentDate={currentDate}
        />
        {prayer.status === 'active' && <ReminderGroup target={{ type: 'prayer', id: prayer.id }} />}
      </ScrollContent>
      {isMenuOpen && <PrayerMenu prayer={prayer} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

export function PrayerDetailScreen({ route }: ScreenProps<'PrayerDetail'>): ReactElement {
  const query = usePrayer(route.params.prayerId);
  if (query.data?.status !== 'found') return <UnavailablePrayerScreen query={query} />;
  return <PrayerDetail key={query.data.value.id} prayer={query.data.value} />;
}
