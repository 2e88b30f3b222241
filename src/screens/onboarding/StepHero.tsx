import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { RADIUS, SPACING } from '../../constants/dimensions';
import { createThemedStyles } from '../../hooks/createThemedStyles';

const MAX_WIDTH = 300;
/** In a shorter window the icon would push the explanation off the first screen. */
const ICON_MIN_WINDOW_HEIGHT = 700;

export function StepHero({ icon, title }: { icon: IconName; title: string }): ReactElement {
  const styles = useStyles();
  const hasIcon = useWindowDimensions().height >= ICON_MIN_WINDOW_HEIGHT;
  return (
    <Stack gap="lg" style={styles.hero}>
      {hasIcon && (
        <View style={styles.tile}>
          <Icon name={icon} size="hero" color="onHeader" />
        </View>
      )}
      <AppText role="heading" variant="serifTitle" color="onHeader" isCentered>
        {title}
      </AppText>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { alignItems: 'center', maxWidth: MAX_WIDTH, paddingBottom: SPACING.lg },
  tile: { padding: SPACING.xl, borderRadius: RADIUS.sheet, backgroundColor: colors.headerContainer },
}));
