import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ScreenFooter } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePrayerActions } from '../../hooks/usePrayerActions';
import { useSetPrayed } from '../../hooks/usePrayerLogs';
import type { CalendarDate } from '../../models/dates';
import type { Prayer } from '../../models/Prayer';

/** Below this window width the two labels fit on one line only without their icons. */
const MIN_WIDTH_FOR_ICONS = 360;

interface PrayerDetailFooterProps {
  prayer: Prayer;
  currentDate: CalendarDate;
}

export function PrayerDetailFooter({ prayer, currentDate }: PrayerDetailFooterProps): ReactElement {
  const navigation = useAppNavigation();
  const { reopenPrayer } = usePrayerActions(prayer);
  const { mutate: setPrayed } = useSetPrayed();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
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
  const buttons = [answerButton, prayer.status === 'active' ? prayButton : reopenButton];

  return (
    <ScreenFooter>
      <ButtonRow buttons={hasIcons ? buttons : buttons.map((button) => ({ ...button, icon: undefined }))} />
    </ScreenFooter>
  );
}
