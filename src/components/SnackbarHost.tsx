import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, FLOATING_SHADOW, RADIUS, SIZES, SPACING } from '../constants/dimensions';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useSnackbar } from '../hooks/useSnackbar';
import { hideSnackbar, useSnackbarStore } from '../stores/snackbarStore';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Row } from './Stack';

export function SnackbarHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const clearance = useSnackbarStore((state) => state.clearance);
  const hasFloatingButton = useSnackbarStore((state) => state.hasFloatingButton);
  const snackbar = useSnackbar();
  if (!snackbar) return null;

  const { message, action } = snackbar;
  const buttonClearance = hasFloatingButton ? SIZES.button + SPACING.md : 0;
  const bottom = Math.max(clearance + keyboardHeight, insets.bottom) + buttonClearance + SPACING.lg;
  return (
    <View style={[styles.container, { bottom }]}>
      <Row role="status" style={[styles.bar, !action && styles.passThrough]}>
        <AppText color="onInverseSurface" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <AppPressable
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="bodyStrong" color="inversePrimary">
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
  bar: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
}));
