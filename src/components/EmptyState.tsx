import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SIZES, SPACING } from '../constants/dimensions';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SheafMark } from './SheafMark';
import { Stack } from './Stack';

const MARK_SIZE = 96;
const TEXT_MAX_WIDTH = 340;
const ACTION_MIN_WIDTH = 220;

interface EmptyStateProps {
  /** The Sheaf mark when absent. */
  icon?: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Place it in a `ScrollContent` or as a list's `ListEmptyComponent`, so that large text can scroll. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Stack gap="xl" style={styles.container}>
      <View style={styles.tile}>
        {icon ? (
          <Icon name={icon} size="hero" color="primary" />
        ) : (
          <SheafMark size={MARK_SIZE} color={colors.primary} />
        )}
      </View>
      <Stack gap="sm" style={styles.text}>
        <AppText role="heading" variant="header" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Stack>
      {children ? (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xxl },
  tile: {
    width: SIZES.heroTile,
    height: SIZES.heroTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.heroTile / 4,
    backgroundColor: colors.primaryContainer,
  },
  text: { width: '100%', maxWidth: TEXT_MAX_WIDTH },
  actions: { minWidth: ACTION_MIN_WIDTH, maxWidth: '100%' },
}));
