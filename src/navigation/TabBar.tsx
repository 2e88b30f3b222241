import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { CONTENT_COLUMN, RADIUS, SIZES, SPACING } from '../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../constants/typography';
import { createThemedStyles } from '../hooks/createThemedStyles';
import type { TabParams } from '../models/routes/RootStackParams';
import { TabIcon } from './TabIcon';

const INDICATOR_SIZE = { width: 54, height: 30 };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab({ key, name }: { key: string; name: string }): void {
    // A focused list listens for this event to scroll to its top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <AppPressable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <TabIcon tabName={route.name as keyof TabParams} color={color} />
              </View>
              <AppText
                variant="tab"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {route.name}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: SIZES.border, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', ...CONTENT_COLUMN },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs / 2, paddingVertical: SPACING.sm },
  // Android loses the radius of a view that gains its background later, unless the view clips.
  indicator: {
    ...INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
