import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../constants/typography';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';
import { Row, Stack } from './Stack';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces the title: chips, a status or a search field. */
  children?: ReactNode;
  /** `none` on a tab. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces going back. */
  onLeadingPress?(): void;
  actions?: ReactNode;
}

export function HeaderButton(props: Omit<IconButtonProps, 'color'>): ReactElement {
  return <IconButton {...props} color="onHeader" />;
}

export function ScreenHeader({
  title,
  children,
  leading = 'back',
  onLeadingPress,
  actions,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  return (
    <View
      testID="screen-header"
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Row gap="none" style={styles.bar}>
        {leading !== 'none' && (
          <HeaderButton
            icon={leading === 'back' ? 'arrow-left' : 'x'}
            label={leading === 'back' ? 'Back' : 'Close'}
            onPress={onLeadingPress ?? (() => navigation.goBack())}
          />
        )}
        <Stack isFlexible style={[styles.center, leading === 'none' && styles.atScreenMargin]}>
          {children ??
            (title !== undefined && (
              <AppText
                role="heading"
                variant="header"
                color="onHeader"
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {title}
              </AppText>
            ))}
        </Stack>
        {actions}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: SIZES.header, paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  center: { paddingHorizontal: SPACING.sm },
  atScreenMargin: { paddingLeft: SPACING.md },
}));
