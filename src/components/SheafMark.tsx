import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';

// The geometry of assets/logo.svg.
const GRAIN_PATH = 'M0 -1.5C-4.2 -5 -4.2 -11 0 -15.5C4.2 -11 4.2 -5 0 -1.5Z';
const STALKS = [
  { angle: -36, top: -44, bottom: 27.6 },
  { angle: 0, top: -50, bottom: 30.4 },
  { angle: 36, top: -44, bottom: 27.6 },
];
const GRAINS = [
  { offset: -1, angle: 0 },
  ...[5, 13.5, 22].flatMap((offset) => [-36, 36].map((angle) => ({ offset, angle }))),
];

export function SheafMark({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-60 -77 120 120" fill={color}>
        {STALKS.map(({ angle, top, bottom }) => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Line x1={0} y1={bottom} x2={0} y2={top} stroke={color} strokeWidth={2.6} strokeLinecap="round" />
            {GRAINS.map((grain, index) => (
              <Path
                key={index}
                d={GRAIN_PATH}
                transform={`translate(0 ${top + grain.offset}) rotate(${grain.angle})`}
              />
            ))}
          </G>
        ))}
        <Rect x={-9} y={-3.5} width={18} height={7} rx={3.5} />
      </Svg>
    </View>
  );
}
