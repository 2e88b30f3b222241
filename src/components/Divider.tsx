import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZES, SPACING } from '../constants/dimensions';
import { createThemedStyles } from '../hooks/createThemedStyles';

export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: { height: SIZES.border, backgroundColor: colors.border },
  inset: { marginHorizontal: SPACING.lg },
}));
