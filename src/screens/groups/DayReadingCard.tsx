import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/modals/Sheet';
import { Row, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { SIZES, SPACING } from '../../constants/dimensions';
import { formatReaderCount, getMemberName } from '../../domain/groups/groupMessages';
import { canParticipate, getCurrentMembers } from '../../domain/groups/groupRules';
import { formatPlanDay } from '../../domain/plans/formatPlanDay';
import { formatReferences } from '../../domain/references/formatReferences';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenReader } from '../../hooks/useOpenReader';
import type { CalendarDate } from '../../models/dates';
import type { Group, GroupPlanDay } from '../../models/Group';
import { AvatarStack } from './MemberAvatar';
import { useMarkGroupDayRead } from './useMarkGroupDayRead';

const MIN_PASSAGE_WIDTH = 150;

interface DayReadingCardProps {
  group: Group;
  day: GroupPlanDay;
  otherReaderIds: string[];
  currentDate: CalendarDate;
}

function DayReaders({ group, day, otherReaderIds }: Omit<DayReadingCardProps, 'currentDate'>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const readerIds = day.readAt ? [...otherReaderIds, group.ownMemberId] : otherReaderIds;
  const label = formatReaderCount(readerIds.length, getCurrentMembers(group).length);
  const summary = (
    <Row isWrapping>
      <AvatarStack group={group} memberIds={readerIds} />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {day.isReadPending && <Tag label="Pending" icon="clock" />}
    </Row>
  );
  if (readerIds.length === 0) return summary;

  return (
    <>
      <AppPressable
        aria-label={day.isReadPending ? `${label}, Pending` : label}
        onPress={() => setIsOpen(true)}
        style={styles.readers}
      >
        {summary}
      </AppPressable>
      {isOpen && (
        <Sheet title={`Day ${day.index + 1}`} subtitle={label} onClose={() => setIsOpen(false)}>
          <Row isWrapping>
            {readerIds.map((memberId) => (
              <Tag key={memberId} label={getMemberName(group, memberId)} icon="check" tone="primary" />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}

export function DayReadingCard({ currentDate, ...readerProps }: DayReadingCardProps): ReactElement {
  const { group, day } = readerProps;
  const navigation = useAppNavigation();
  const openReader = useOpenReader();
  const markDayRead = useMarkGroupDayRead(group.id);
  const reference = formatReferences(day.refs);
  const isRead = day.readAt !== null;

  function openReading(): void {
    if (canParticipate(group)) navigation.navigate('PlanReading', { planId: group.id, dayIndex: day.index });
    else openReader(day.refs);
  }

  return (
    <Card>
      <Row isWrapping>
        <AppPressable
          aria-label={`Open ${reference}`}
          disabled={day.refs.length === 0}
          onPress={openReading}
          style={styles.passage}
        >
          <Stack gap="none">
            <CardLabel>{formatPlanDay(day, currentDate)}</CardLabel>
            <Row gap="xs">
              <AppText variant="serifHeading">{reference}</AppText>
              <Icon name="chevron-right" color="primary" />
            </Row>
          </Stack>
        </AppPressable>
        {canParticipate(group) && (
          <Button
            label={isRead ? 'Read' : 'Mark read'}
            accessibilityLabel={isRead ? 'Read. Mark as unread' : 'Mark read'}
            icon={isRead ? 'check' : undefined}
            variant={isRead ? 'primary' : 'tonal'}
            size="small"
            onPress={() => markDayRead(day.index, !isRead)}
          />
        )}
      </Row>
      <DayReaders {...readerProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  passage: { flexGrow: 1, flexShrink: 1, minWidth: MIN_PASSAGE_WIDTH },
  readers: { justifyContent: 'center', minHeight: SIZES.touchTarget, marginVertical: -SPACING.xs },
});
