import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../constants/dimensions';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile, type IconTileTone } from './IconTile';
import { Row, Stack } from './Stack';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: IconTileTone;
  onPress?(): void;
  /** Makes the row a `selectionRole`, with a check mark when true. */
  isSelected?: boolean;
  selectionRole?: 'radio' | 'checkbox';
  titleLineCount?: number;
  /** Replaces the chevron. It lies outside the row's own button, so it may be a control. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  isSelected,
  selectionRole = 'radio',
  titleLineCount = 3,
  trailing,
  hasChevron,
  isDisabled,
}: ListRowProps): ReactElement {
  const isChevronVisible = hasChevron ?? (onPress !== undefined && isSelected === undefined && !trailing);
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Stack gap="none" isFlexible>
        <AppText
          variant="bodyStrong"
          color={tone === 'error' ? 'error' : 'text'}
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </Stack>
      {isSelected && <Icon name={selectionRole === 'radio' ? 'check' : 'check-circle'} color="primary" />}
      {isSelected === false && selectionRole === 'checkbox' && <Icon name="circle" color="outline" />}
      {isChevronVisible && <Icon name="chevron-right" />}
    </>
  );

  return (
    <Row style={styles.row}>
      {onPress ? (
        <AppPressable
          role={isSelected === undefined ? 'button' : selectionRole}
          aria-checked={isSelected}
          aria-label={subtitle ? `${title}, ${subtitle}` : title}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingVertical: SPACING.md,
  },
});
