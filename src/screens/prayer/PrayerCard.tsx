import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { SPACING } from '../../constants/dimensions';
import { formatPrayerCaption } from '../../domain/prayers/prayerCaptions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetPrayed } from '../../hooks/usePrayerLogs';
import type { CalendarDate } from '../../models/dates';
import type { PrayerSummary } from '../../models/Prayer';

interface PrayerCardProps {
  prayer: PrayerSummary;
  currentDate: CalendarDate;
}

function PrayButton({ prayer, currentDate }: PrayerCardProps): ReactElement {
  const { mutate: setPrayed } = useSetPrayed();
  const isPrayed = prayer.lastPrayedDate === currentDate;
  return (
    <Button
      size="small"
      variant={isPrayed ? 'primary' : 'tonal'}
      icon={isPrayed ? 'check' : 'heart'}
      label={isPrayed ? 'Prayed' : 'Pray'}
      accessibilityLabel={isPrayed ? `Prayed today: ${prayer.title}. Undo` : `Pray: ${prayer.title}`}
      onPress={() => setPrayed({ prayerId: prayer.id, day: currentDate, isPrayed: !isPrayed })}
      style={styles.prayButton}
    />
  );
}

export function PrayerCard({ prayer, currentDate }: PrayerCardProps): ReactElement {
  const navigation = useAppNavigation();
  const caption = formatPrayerCaption(prayer, currentDate);
  return (
    <Card style={styles.card}>
      <AppPressable
        aria-label={[prayer.title, prayer.isPrivate && 'private', caption].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('PrayerDetail', { prayerId: prayer.id })}
        style={styles.link}
      >
        {prayer.status === 'answered' && <IconTile icon="sun" tone="accent" />}
        {prayer.status === 'archived' && <IconTile icon="archive" tone="neutral" />}
        <Stack gap="none" isFlexible>
          <Row>
            {prayer.isPrivate && <Icon name="lock" size="small" />}
            <AppText variant="heading" numberOfLines={3}>
              {prayer.title}
            </AppText>
          </Row>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </Stack>
      </AppPressable>
      {prayer.status === 'active' && <PrayButton prayer={prayer} currentDate={currentDate} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  prayButton: { marginRight: SPACING.lg },
});
