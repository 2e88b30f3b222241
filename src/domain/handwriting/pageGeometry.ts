import type { Stroke } from '../../models/Handwriting';

/** In logical units, which every screen and the PDF scale uniformly. Stored points depend on the page size. */
export const PAGE_WIDTH = 1000;
export const PAGE_HEIGHT = 1400;
export const PAGE_VIEW_BOX = `0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`;
const PAGE_GAP = 40;
export const PAGE_PITCH = PAGE_HEIGHT + PAGE_GAP;

const RULE_SPACING = 80;
const RULE_COUNT = 16;
const FIRST_RULE_Y = 120;

export const RULES_PATH_DATA = Array.from(
  { length: RULE_COUNT },
  (_, index) => `M0 ${FIRST_RULE_Y + index * RULE_SPACING}H${PAGE_WIDTH}`,
).join('');

/** The strokes of each page in drawing order, up to the last page that has any. */
export function groupStrokesByPage(strokes: readonly Stroke[]): Stroke[][] {
  const pages: Stroke[][] = [];
  for (const stroke of strokes) {
    while (pages.length <= stroke.pageIndex) pages.push([]);
    pages[stroke.pageIndex]?.push(stroke);
  }
  return pages;
}
