import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, FLOATING_SHADOW, OPACITY, RADIUS, SIZES, SPACING } from '../../constants/dimensions';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { SheetScrollView } from './SheetScrollView';

export interface SheetProps {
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

interface SheetFrameProps extends SheetProps {
  /** True below another, modal sheet. */
  isCovered: boolean;
}

const HANDLE_HEIGHT = 20;
const HANDLE_WIDTH = 36;
const PAN_ACTIVATION_OFFSETS: [number, number] = [-SPACING.sm, SPACING.sm];

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function SheetTitle({ title, subtitle, onClose }: Omit<SheetProps, 'children'>): ReactElement {
  const styles = useStyles();
  return (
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
  );
}

export function SheetFrame({
  title,
  subtitle,
  onClose,
  children,
  isModal,
  isCovered,
  isTall = false,
  scrollKey,
  onHeightChange,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const top = useSafeAreaInsets().top + SPACING.lg;
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const sideMargin = Math.max(0, (width - SIZES.maxContentWidth) / 2);
  const sideOffsets = { left: sideMargin, right: sideMargin };

  useBackButton(onClose);
  useAnnouncement(isModal ? title : null);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-modal={isModal && !isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'no'}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(DURATIONS_MS.fast)}
      exiting={FadeOut.duration(DURATIONS_MS.fast)}
      style={styles.layer}
    >
      {isModal && <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />}
      <View style={[styles.keyboardBackground, sideOffsets, { height: keyboardHeight }]} />
      <View style={[styles.layer, sideOffsets, { top, bottom: keyboardHeight }]}>
        <BottomSheet
          // The library's defaults make the whole sheet one "adjustable" element, which hides its content.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          // Without an activation distance, the sheet's pan takes horizontal drags from its content.
          activeOffsetY={PAN_ACTIVATION_OFFSETS}
          enableDynamicSizing={!isTall}
          // After a resize the library ignores a move to position 0, so the sheet must not fill its container.
          maxDynamicContentSize={height - top - keyboardHeight - SPACING.xs}
          snapPoints={isTall ? ['100%'] : undefined}
          onClose={onClose}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={styles.sheet}
        >
          <SheetScrollView
            key={scrollKey}
            isKeyboardVisible={keyboardHeight > 0}
            onContentHeightChange={(contentHeight) => onHeightChange?.(contentHeight + HANDLE_HEIGHT)}
          >
            <SheetTitle title={title} subtitle={subtitle} onClose={onClose} />
            {children}
          </SheetScrollView>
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
  keyboardBackground: { position: 'absolute', bottom: 0, backgroundColor: colors.surface },
  titleRow: { marginRight: -SPACING.sm },
}));
