import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS } from '../../constants/dimensions';
import { THUMBNAIL_HEIGHT } from '../../domain/handwriting/createThumbnail';
import { PAGE_WIDTH } from '../../domain/handwriting/pageGeometry';
import { PEN_DIAMETERS } from '../../domain/handwriting/strokeOutline';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useInkColors } from '../../hooks/useInkColors';
import type { Thumbnail } from '../../models/Handwriting';

export function HandwritingThumbnail({ thumbnail }: { thumbnail: Thumbnail }): ReactElement {
  const styles = useStyles();
  const inkColors = useInkColors();
  return (
    <View testID="handwriting-thumbnail" aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PAGE_WIDTH} ${THUMBNAIL_HEIGHT}`}>
        {thumbnail.map(({ color, pathData }) => (
          <Path
            key={color}
            d={pathData}
            fill="none"
            stroke={inkColors[color]}
            strokeWidth={PEN_DIAMETERS.medium}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: PAGE_WIDTH / THUMBNAIL_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.badge,
    backgroundColor: colors.background,
  },
}));
