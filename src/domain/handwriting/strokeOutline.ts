import { getStroke } from 'perfect-freehand';

import type { PenWidth, Stroke } from '../../models/Handwriting';

/** In logical page units, at medium pressure. */
export const PEN_DIAMETERS: Readonly<Record<PenWidth, number>> = { fine: 3.5, medium: 6.5, bold: 12 };

const NEUTRAL_PRESSURE = 0.5;

/** In logical page units. A cap has dozens of vertices closer together than a pixel. */
const MIN_VERTEX_SPACING = 1;

type Vertex = ReturnType<typeof getStroke>[number];

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

// Formatting numbers dominates the time to open a full page, so this skips the vertices that add no detail.
function formatPolygon(polygon: readonly Vertex[], start: Vertex): string {
  let pathData = `M${formatPoint(start[0], start[1])}`;
  let control = start;
  for (const vertex of polygon) {
    if (Math.hypot(vertex[0] - control[0], vertex[1] - control[1]) < MIN_VERTEX_SPACING) continue;
    pathData += `Q${formatPoint(control[0], control[1])} ${formatPoint((control[0] + vertex[0]) / 2, (control[1] + vertex[1]) / 2)}`;
    control = vertex;
  }
  return `${pathData}Q${formatPoint(control[0], control[1])} ${formatPoint(start[0], start[1])}Z`;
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
  return polygon[0] ? formatPolygon(polygon, polygon[0]) : '';
}
