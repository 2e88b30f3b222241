import type { ReactElement } from 'react';

import type { ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ScreenFooter } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePrayerActions } from '../../hooks/usePrayerActions';
import { useSetPrayed } from '../../hooks/usePrayerLogs';
import type { CalendarDate } from '../../models/dates';
import type { Prayer } from '../../models/Prayer';

interface PrayerDetailFooterProps {
  prayer: Prayer;
  currentDate: CalendarDate;
}

export function PrayerDetailFooter({ prayer, currentDate }: PrayerDetailFooterProps): ReactElement {
  const navigation = useAppNavigation();
  const { reopenPrayer } = usePrayerActions(prayer);
  const { mutate: setPrayed } = useSetPrayed();
  const isPrayed = prayer.lastPrayedDate === currentDate;

  const answerButton: ButtonProps = {
    variant: 'accent',
    icon: 'sun',
    label: prayer.status === 'answered' ? 'Edit answer' : 'Record answer',
    onPress: () => navigation.navigate('PrayerAnswer', { prayerId: prayer.id }),
  };
  const prayButton: ButtonProps = {
    ...(isPrayed
      ? { variant: 'tonal', icon: 'check', label: 'Prayed today', accessibilityLabel: 'Prayed today. Undo' }
      : { icon: 'heart', label: 'I prayed today' }),
    onPress: () => setPrayed({ prayerId: prayer.id, day: currentDate, isPrayed: !isPrayed }),
  };
  const reopenButton: ButtonProps = {
    variant: 'tonal',
    icon: 'rotate-ccw',
    label: 'Reopen',
    onPress: reopenPrayer,
  };

  return (
    <ScreenFooter>
      <ButtonRow buttons={[answerButton, prayer.status === 'active' ? prayButton : reopenButton]} />
    </ScreenFooter>
  );
}
