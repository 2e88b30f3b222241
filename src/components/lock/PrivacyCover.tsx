import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LOGO_COLOR } from '../../constants/colors';
import { SIZES, SPACING } from '../../constants/dimensions';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { SheafMark } from '../SheafMark';

/** An opaque layer with the Sheaf mark, over the whole app. */
export function PrivacyCover({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      testID="privacy-cover"
      style={[styles.cover, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.mark}>
          <SheafMark size={SIZES.heroTile} color={LOGO_COLOR} />
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.header },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth / 2,
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  mark: { alignItems: 'center' },
}));
