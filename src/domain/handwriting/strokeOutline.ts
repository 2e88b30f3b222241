import { getStroke } from 'perfect-freehand';

import type { PenWidth, Stroke } from '../../models/Handwriting';

/** In logical page units, at medium pressure. */
export const PEN_DIAMETERS: Readonly<Record<PenWidth, number>> = { fine: 3.5, medium: 6.5, bold: 12 };

const NEUTRAL_PRESSURE = 0.5;

function formatPoint(x = 0, y = 0): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** SVG path data for the filled outline of a stroke, as quadratic curves through the midpoints of its polygon. */
export function createOutlinePath({ points, width }: Pick<Stroke, 'points' | 'width'>): string {
  // A stylus reports its first pressure after its first position.
  const defaultPressure = points.find((point) => point[2] !== undefined)?.[2] ?? NEUTRAL_PRESSURE;
  const polygon = getStroke(
    points.map(([x, y, pressure = defaultPressure]) => [x, y, pressure]),
    {
      size: PEN_DIAMETERS[width],
      thinning: 0.55,
      smoothing: 0.5,
      streamline: 0.3,
      simulatePressure: false,
      last: true,
    },
  );
  const [start] = polygon;
  if (!start) return '';
  const curves = polygon.map(([x, y], index) => {
    const [nextX, nextY] = polygon[index + 1] ?? start;
    return `Q${formatPoint(x, y)} ${formatPoint((x + nextX) / 2, (y + nextY) / 2)}`;
  });
  return `M${formatPoint(start[0], start[1])}${curves.join('')}Z`;
}
