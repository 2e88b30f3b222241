import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS, SIZES } from '../../constants/dimensions';
import {
  PAGE_HEIGHT,
  PAGE_VIEW_BOX,
  PAGE_WIDTH,
  RULES_PATH_DATA,
} from '../../domain/handwriting/pageGeometry';
import { createOutlinePath } from '../../domain/handwriting/strokeOutline';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useInkColors } from '../../hooks/useInkColors';
import type { Stroke } from '../../models/Handwriting';

const RULE_THICKNESS = 2.5;

// React Compiler does not memoise list items, and a page can hold thousands of strokes.
const StrokePath = memo(function StrokePath({
  stroke,
  fill,
}: {
  stroke: Stroke;
  fill: string;
}): ReactElement {
  return <Path testID="stroke" d={createOutlinePath(stroke)} fill={fill} />;
});

interface HandwritingPageProps {
  pageIndex: number;
  strokes: readonly Stroke[];
}

/** A ruled page that fills the width of its parent. */
export function HandwritingPage({ pageIndex, strokes }: HandwritingPageProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const inkColors = useInkColors();
  const label = `${strokes.length > 0 ? 'Handwritten' : 'Blank'} page ${pageIndex + 1}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.page}>
      <Svg width="100%" height="100%" viewBox={PAGE_VIEW_BOX}>
        <Path d={RULES_PATH_DATA} stroke={colors.border} strokeWidth={RULE_THICKNESS} />
        {strokes.map((stroke) => (
          <StrokePath key={stroke.id} stroke={stroke} fill={inkColors[stroke.color]} />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    width: '100%',
    aspectRatio: PAGE_WIDTH / PAGE_HEIGHT,
    borderRadius: RADIUS.badge,
    // An outline takes no space, so the strokes stay exactly under the pointer.
    outlineWidth: SIZES.border,
    outlineStyle: 'solid',
    outlineColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
