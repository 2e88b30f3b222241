import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, FLOATING_SHADOW, OPACITY, RADIUS, SIZES, SPACING } from '../../constants/dimensions';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useBackButton } from '../../hooks/useBackButton';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
  /** False leaves the screen behind it visible and scrollable. */
  isModal?: boolean;
  /** Takes the full height instead of the content's, for content whose height keeps changing. */
  isTall?: boolean;
  /** A change of it scrolls the content back to its top. */
  scrollKey?: string;
  onHeightChange?(height: number): void;
}

const HANDLE_HEIGHT = 20;
const HANDLE_WIDTH = 36;

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

export function SheetFrame({
  title,
  subtitle,
  onClose,
  children,
  isModal = true,
  isTall = false,
  scrollKey,
  onHeightChange,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const sideMargin = Math.max(0, (width - SIZES.maxContentWidth) / 2);

  useBackButton(onClose);
  useLayoutEffect(() => {
    if (isModal) Keyboard.dismiss();
  }, [isModal]);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-modal={isModal}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(DURATIONS_MS.fast)}
      exiting={FadeOut.duration(DURATIONS_MS.fast)}
      style={styles.layer}
    >
      {isModal && <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />}
      <View
        style={[
          styles.layer,
          { top: insets.top + SPACING.lg, bottom: keyboardHeight, left: sideMargin, right: sideMargin },
        ]}
      >
        <BottomSheet
          // The library's defaults make the whole sheet one "adjustable" element, which hides its content.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? ['100%'] : undefined}
          onClose={onClose}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={styles.sheet}
        >
          <BottomSheetScrollView
            key={scrollKey}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={(_width: number, height: number) => onHeightChange?.(height + HANDLE_HEIGHT)}
          >
            <Stack
              style={[
                styles.content,
                { paddingBottom: SPACING.lg + (keyboardHeight > 0 ? 0 : insets.bottom) },
              ]}
            >
              <Row style={styles.titleRow}>
                <Stack gap="none" isFlexible>
                  <AppText role="heading" variant="heading" numberOfLines={3}>
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText variant="caption" color="textSecondary">
                      {subtitle}
                    </AppText>
                  ) : null}
                </Stack>
                <IconButton icon="x" label="Close" onPress={onClose} />
              </Row>
              {children}
            </Stack>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim, opacity: OPACITY.scrim },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: {
    width: HANDLE_WIDTH,
    height: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: SPACING.lg },
  titleRow: { marginRight: -SPACING.sm },
}));
