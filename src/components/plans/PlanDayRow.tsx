import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/dimensions';
import { formatPlanDay } from '../../domain/plans/formatPlanDay';
import { formatReferences } from '../../domain/references/formatReferences';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { CalendarDate } from '../../models/dates';
import type { PlanDay } from '../../models/Plan';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

const CHECK_SIZE = 28;

interface PlanDayRowProps {
  day: Pick<PlanDay, 'index' | 'date' | 'refs'>;
  currentDate: CalendarDate;
  /** A line under the passages. */
  subtitle?: string;
  onPress(): void;
  isRead?: boolean;
  /** Absent in a preview, which has no check box. */
  onReadChange?(isRead: boolean): void;
  /** Badges under the text, without controls. Screen readers hear `subtitle` and `childrenLabel` instead. */
  children?: ReactNode;
  childrenLabel?: string;
}

/** One day of a plan. The row of `currentDate` is outlined. */
export function PlanDayRow({
  day,
  currentDate,
  subtitle,
  onPress,
  isRead = false,
  onReadChange,
  children,
  childrenLabel,
}: PlanDayRowProps): ReactElement {
  const styles = useStyles();
  const isToday = day.date === currentDate;
  const dayLabel = formatPlanDay(day, currentDate);
  const reference = formatReferences(day.refs);

  return (
    <Row gap="none" style={[styles.row, isToday && styles.todayRow]}>
      <AppPressable
        aria-label={[dayLabel, reference, subtitle, childrenLabel].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        style={styles.content}
      >
        <AppText variant="label" color={isToday ? 'primary' : 'textSecondary'}>
          {dayLabel}
        </AppText>
        <AppText variant="bodyStrong" color={isRead ? 'textSecondary' : 'text'} numberOfLines={3}>
          {reference}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </AppPressable>
      {onReadChange && (
        <AppPressable
          role="checkbox"
          aria-label={`Day ${day.index + 1} read`}
          aria-checked={isRead}
          onPress={() => onReadChange(!isRead)}
          style={styles.checkTarget}
        >
          <View style={[styles.check, isRead && styles.checked]}>
            {isRead && <Icon name="check" size="small" color="onPrimary" />}
          </View>
        </AppPressable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderRadius: RADIUS.card,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  todayRow: { borderColor: colors.primary, boxShadow: `inset 0 0 0 ${SIZES.border}px ${colors.primary}` },
  content: { flex: 1, gap: SPACING.xs / 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  checkTarget: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
