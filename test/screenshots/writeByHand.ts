import type { Page } from '@playwright/test';

import { moveFingers, type PagePoint } from '../e2e/handwritingSteps';

/** Letters as SVG paths on a baseline at y = 0, each with its advance width. */
const LETTERS: Record<string, [pathData: string, advance: number]> = {
  B: ['M4 0L10-84C50-92 50-50 14-46C62-50 56 4 4 0', 58],
  H: ['M10-84L4 0L8-42L42-46L46-84L40 0', 58],
  a: ['M34-38C6-52-6-4 14-1C26 0 33-22 35-42C32-12 33 0 42-2', 48],
  d: ['M34-38C6-52-6-4 14-1C28 0 36-40 40-84C32-12 33 0 42-2', 50],
  e: ['M4-20C40-18 36-48 18-42C-4-32 0 12 36-6', 44],
  i: ['M10-42C5-16 4 2 16-2M12-62h1', 24],
  l: ['M14-84C6-30 2 4 18-2', 26],
  o: ['M22-42C-2-42-4 0 16 0C40 0 44-44 18-42', 46],
  s: ['M30-40C6-50-2-28 16-22C38-14 24 8 0-4', 40],
  t: ['M0-42L30-44L15-43L19-70C10-20 8 6 28-4', 36],
};
const SPACE_ADVANCE = 30;

function samplePath(pathData: string): PagePoint[] {
  const path = document.createElementNS('http://www.w3.org/2000/svg', 'path');
  path.setAttribute('d', pathData);
  const stepCount = Math.ceil(path.getTotalLength() / 7);
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const { x, y } = path.getPointAtLength((path.getTotalLength() * index) / stepCount);
    return [x, y];
  });
}

/** Writes `text` with a finger, from the given start of its baseline. */
export async function writeByHand(page: Page, text: string, [startX, baselineY]: PagePoint): Promise<void> {
  let offsetX = startX;
  for (const letter of text) {
    const [pathData, advance] = LETTERS[letter] ?? ['', SPACE_ADVANCE];
    for (const strokeData of pathData.match(/M[^M]+/g) ?? []) {
      const points = await page.evaluate(samplePath, strokeData);

      await moveFingers(
        page,
        points.map(([x, y]) => [offsetX + x, baselineY + y]),
      );
    }
    offsetX += advance;
  }
}
