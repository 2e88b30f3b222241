import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { CONTENT_COLUMN, SIZES, SPACING } from '../../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const DESTINATIONS = [
  { routeName: 'Plans', icon: 'calendar' },
  { routeName: 'Highlights', icon: 'bookmark' },
  { routeName: 'Dictionary', icon: 'book' },
] as const;

export function ReaderToolbar(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.bar}>
      <Row isWrapping gap="none" style={styles.content}>
        {DESTINATIONS.map(({ routeName, icon }) => (
          <AppPressable
            key={routeName}
            aria-label={routeName}
            onPress={() => navigation.navigate(routeName)}
            style={styles.button}
          >
            <Icon name={icon} size="small" color="primary" />
            <AppText
              variant="tag"
              color="primary"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {routeName}
            </AppText>
          </AppPressable>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderBottomWidth: SIZES.border, borderBottomColor: colors.border, backgroundColor: colors.surface },
  content: CONTENT_COLUMN,
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
  },
}));
