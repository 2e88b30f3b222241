import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '../constants/dimensions';
import { createThemedStyles } from '../hooks/createThemedStyles';

const OVERSCROLL_HEIGHT = 1000;

/** Continues the header at the top of a scroll view, also while iOS overscrolls it. */
export function HeroPanel({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.overscroll} />
      <View style={[styles.panel, style]}>{children}</View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overscroll: { height: OVERSCROLL_HEIGHT, marginTop: -OVERSCROLL_HEIGHT, backgroundColor: colors.header },
  panel: {
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.header,
    overflow: 'hidden',
  },
}));
