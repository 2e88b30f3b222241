import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { SIZES } from '../../../constants/dimensions';
import { PEN_DIAMETERS } from '../../../domain/handwriting/strokeOutline';
import { useInkColors } from '../../../hooks/useInkColors';
import type { InkColor, PenWidth } from '../../../models/Handwriting';

/** A short wave in a pen's colour and width. */
export function PenSample({ color, width }: { color: InkColor; width: PenWidth }): ReactElement {
  const inkColors = useInkColors();
  return (
    <Svg aria-hidden width={SIZES.touchTarget} height={SIZES.touchTarget / 2} viewBox="0 0 88 44">
      <Path
        d="M9 30C20 6 32 8 42 22S66 38 79 14"
        fill="none"
        stroke={inkColors[color]}
        strokeWidth={PEN_DIAMETERS[width]}
        strokeLinecap="round"
      />
    </Svg>
  );
}
