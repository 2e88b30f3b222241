import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SIZES, SPACING } from '../constants/dimensions';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useBottomInset } from '../hooks/useBottomInset';
import { useSnackbarClearance } from '../hooks/useSnackbarClearance';
import { Stack } from './Stack';

const FooterHeightContext = createContext(0);

/** The measured height of the enclosing screen's footer, with its bottom inset; 0 without one. */
export function useFooterHeight(): number {
  return use(FooterHeightContext);
}

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Stays at the bottom, and above the keyboard. Usually a `ScreenFooter`. */
  footer?: ReactNode;
  background?: 'background' | 'surface';
}

export function Screen({ header, children, footer, background = 'background' }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  useSnackbarClearance(footerHeight);

  return (
    <View style={[styles.flexible, styles[background]]}>
      {header}
      <View style={[styles.flexible, sideInsets]}>
        <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.surface, sideInsets, { paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** The bordered bar that holds a screen's main buttons. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Stack gap="sm" style={styles.footerContent}>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  flexible: { flex: 1 },
  background: { backgroundColor: colors.background },
  surface: { backgroundColor: colors.surface },
  footer: { borderTopWidth: SIZES.border, borderTopColor: colors.border },
  footerContent: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
