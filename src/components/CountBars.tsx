import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../constants/dimensions';
import { formatCount } from '../domain/text/formatText';
import { createThemedStyles } from '../hooks/createThemedStyles';
import type { LabelledCount } from '../models/LabelledCount';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface CountBarsProps {
  items: readonly LabelledCount[];
  /** What is counted, in the singular, for screen readers. */
  unit: string;
  onPressItem?(label: string): void;
}

/** A horizontal bar chart whose longest bar is the largest count. */
export function CountBars({ items, unit, onPressItem }: CountBarsProps): ReactElement {
  const styles = useStyles();
  const maxCount = Math.max(...items.map((item) => item.count));
  return (
    <View>
      {items.map(({ label, count }) => {
        const accessibilityLabel = `${label}, ${formatCount(count, unit)}`;
        const content = (
          <>
            <AppText variant="bodyMedium" numberOfLines={2} style={styles.label}>
              {label}
            </AppText>
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${(count / maxCount) * 100}%` }]} />
            </View>
            <AppText variant="caption" color="textSecondary" style={styles.count}>
              {count.toLocaleString('en-US')}
            </AppText>
          </>
        );
        return onPressItem ? (
          <AppPressable
            key={label}
            aria-label={accessibilityLabel}
            onPress={() => onPressItem(label)}
            style={[styles.row, styles.touchTarget]}
          >
            {content}
          </AppPressable>
        ) : (
          <View key={label} accessible role="img" aria-label={accessibilityLabel} style={styles.row}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  touchTarget: { minHeight: SIZES.touchTarget },
  label: { width: '38%' },
  count: { minWidth: '11%', flexShrink: 0, textAlign: 'right' },
  track: {
    flex: 1,
    height: SIZES.progressBar,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceVariant,
  },
  fill: {
    height: '100%',
    minWidth: SIZES.progressBar,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
