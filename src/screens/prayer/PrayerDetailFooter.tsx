import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { SPACING } from '../../constants/dimensions';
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
  return (
    <ScreenFooter>
      <Row isWrapping>
        <Button
          variant="accent"
          icon="sun"
          label={prayer.status === 'answered' ? 'Edit answer' : 'Record answer'}
          onPress={() => navigation.navigate('PrayerAnswer', { prayerId: prayer.id })}
          style={styles.button}
        />
        {prayer.status === 'active' ? (
          <Button
            variant={isPrayed ? 'tonal' : 'primary'}
            icon={isPrayed ? 'check' : 'heart'}
            label={isPrayed ? 'Prayed today' : 'I prayed today'}
            accessibilityLabel={isPrayed ? 'Prayed today. Undo' : undefined}
            onPress={() => setPrayed({ prayerId: prayer.id, day: currentDate, isPrayed: !isPrayed })}
            style={styles.button}
          />
        ) : (
          <Button
            variant="tonal"
            icon="rotate-ccw"
            label="Reopen"
            onPress={reopenPrayer}
            style={styles.button}
          />
        )}
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
});
