import { expect, type Locator, type Page } from '@playwright/test';

import { PAGE_WIDTH } from '../../src/domain/handwriting/pageGeometry';
import { openTab, pressButton } from './launchApp';

/** In logical page units. */
export type PagePoint = [x: number, y: number];

export function getPage(page: Page, pageNumber = 1): Locator {
  return page.getByRole('img', { name: new RegExp(`page ${pageNumber}$`) });
}

export function getStrokes(page: Page, pageNumber = 1): Locator {
  return getPage(page, pageNumber).getByTestId('stroke');
}

export async function startHandwrittenNote(page: Page): Promise<void> {
  await openTab(page, 'Notes');
  await pressButton(page, 'New');
  await pressButton(page, /^Handwritten/);
  await expect(getPage(page)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function toScreenPoints(
  page: Page,
  points: PagePoint[],
  pageNumber: number,
): Promise<{ x: number; y: number }[]> {
  const box = (await getPage(page, pageNumber).boundingBox())!;
  const scale = box.width / PAGE_WIDTH;
  return points.map(([x, y]) => ({ x: box.x + x * scale, y: box.y + y * scale }));
}

/** Moves `fingerCount` fingers side by side along `points`. */
export async function moveFingers(
  page: Page,
  points: PagePoint[],
  { fingerCount = 1, pageNumber = 1 } = {},
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, { x, y }] of (await toScreenPoints(page, points, pageNumber)).entries()) {
    const touchPoints = Array.from({ length: fingerCount }, (_, id) => ({ id, x: x + id * 40, y }));
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function moveStylus(page: Page, points: PagePoint[], force = 0.5): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const screenPoints = await toScreenPoints(page, points, 1);
  const stylus = { pointerType: 'pen', button: 'left', buttons: 1, force } as const;
  for (const [index, point] of screenPoints.entries()) {
    await session.send('Input.dispatchMouseEvent', {
      ...stylus,
      ...point,
      type: index === 0 ? 'mousePressed' : 'mouseMoved',
    });
  }
  await session.send('Input.dispatchMouseEvent', {
    ...stylus,
    ...screenPoints.at(-1)!,
    buttons: 0,
    type: 'mouseReleased',
  });
  await session.detach();
}

export function createLine([startX, startY]: PagePoint, [endX, endY]: PagePoint): PagePoint[] {
  const stepCount = 8;
  return Array.from({ length: stepCount + 1 }, (_, index) => [
    startX + ((endX - startX) * index) / stepCount,
    startY + ((endY - startY) * index) / stepCount,
  ]);
}
