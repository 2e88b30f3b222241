import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { AppPressable } from '../../components/AppPressable';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/modals/ActionSheet';
import { Row, Stack } from '../../components/Stack';
import { SPACING } from '../../constants/dimensions';
import { formatFollowUpOrigin } from '../../domain/followUps/formatFollowUpOrigin';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecordFollowUpOpened, useSetFollowUpDismissal } from '../../hooks/useFollowUp';
import type { CalendarDate } from '../../models/dates';
import type { FollowUp } from '../../models/FollowUp';

const KIND_LABELS: Record<FollowUp['kind'], { icon: IconName; openLabel: string }> = {
  note: { icon: 'feather', openLabel: 'Revisit the note' },
  study: { icon: 'feather', openLabel: 'Read it again' },
  prayer: { icon: 'heart', openLabel: 'Pray again' },
};

export function FollowUpCard({
  followUp,
  currentDate,
}: {
  followUp: FollowUp;
  currentDate: CalendarDate;
}): ReactElement {
  const navigation = useAppNavigation();
  const recordOpened = useRecordFollowUpOpened();
  const { mutate: setDismissal } = useSetFollowUpDismissal();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { kind, id, text } = followUp;
  const key = { kind, id };
  const origin = formatFollowUpOrigin(followUp, currentDate);

  function openItem(): void {
    recordOpened.mutate(key);
    if (kind === 'note') navigation.navigate('NoteDetail', { noteId: id });
    else if (kind === 'study') navigation.navigate('Reflection', { sessionId: id });
    else navigation.navigate('PrayerDetail', { prayerId: id });
  }

  return (
    <Card style={styles.card}>
      <AppPressable aria-label={`${origin}: ${text}`} onPress={openItem}>
        <Stack gap="sm">
          <CardLabel icon={KIND_LABELS[kind].icon} color="accent">
            {origin}
          </CardLabel>
          <AppText variant={kind === 'prayer' ? 'note' : 'lesson'} numberOfLines={4}>
            {kind === 'prayer' ? text : `“${text}”`}
          </AppText>
        </Stack>
      </AppPressable>
      <Row gap="none" style={styles.actions}>
        <Row gap="xs" isWrapping isFlexible>
          <Button label={KIND_LABELS[kind].openLabel} variant="tonal" size="small" onPress={openItem} />
          <Button
            label="Not now"
            variant="quiet"
            size="small"
            onPress={() => setDismissal({ key, dismissal: 'snoozed' })}
          />
        </Row>
        <IconButton icon="more-horizontal" label="More choices" onPress={() => setIsMenuOpen(true)} />
      </Row>
      {isMenuOpen && (
        <ActionSheet
          title="Follow-up"
          subtitle="One lesson or prayer a day, at most."
          actions={[
            {
              icon: 'clock',
              title: 'Not now',
              subtitle: 'Rest it for two weeks',
              onPress: () => setDismissal({ key, dismissal: 'snoozed' }),
            },
            {
              icon: 'bell-off',
              title: 'Don’t ask again',
              subtitle: 'It stays in your journal',
              onPress: () => setDismissal({ key, dismissal: 'muted' }),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  actions: { marginRight: -SPACING.sm },
});
