import { expect, test, type Locator } from '@playwright/test';

import {
  createLine,
  getPage,
  getStrokes,
  moveFingers,
  moveStylus,
  startHandwrittenNote,
} from './handwritingSteps';
import { launchApp, openTab, pressButton } from './launchApp';

const FIRST_LINE = createLine([100, 200], [700, 200]);
const SECOND_LINE = createLine([100, 500], [700, 500]);
const UPWARD_SWIPE = createLine([300, 1300], [300, 100]);

function measureStroke(stroke: Locator) {
  return stroke.evaluate((path: SVGPathElement) => {
    const { x, y, width, height } = path.getBBox();
    return { centerX: x + width / 2, centerY: y + height / 2, height };
  });
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await startHandwrittenNote(page);
});

test('a drawing survives a relaunch as a draft, and is shown once saved', async ({ page }) => {
  await moveFingers(page, FIRST_LINE);
  await expect(page.getByText('Draft saved')).toBeVisible();

  await launchApp(page);
  await openTab(page, 'Notes');
  await expect(page.getByTestId('handwriting-thumbnail')).toBeVisible();
  await pressButton(page, /Untitled note/);
  await expect(getStrokes(page)).toHaveCount(1);
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Untitled note' })).toBeVisible();
  await expect(getStrokes(page)).toHaveCount(1);
});

test('a tap leaves a dot', async ({ page }) => {
  await moveFingers(page, [[300, 300]]);
  await expect(getStrokes(page)).toHaveCount(1);
});

test('a stroke has the same page coordinates at any screen size', async ({ page }) => {
  await moveFingers(page, FIRST_LINE);
  await page.setViewportSize({ width: 740, height: 900 });
  await expect.poll(async () => (await getPage(page).boundingBox())?.width).toBe(680);
  await moveFingers(page, FIRST_LINE);

  await expect(getStrokes(page)).toHaveCount(2);
  for (const stroke of await getStrokes(page).all()) {
    expect(await measureStroke(stroke)).toMatchObject({
      centerX: expect.closeTo(400, -1),
      centerY: expect.closeTo(200, -1),
    });
  }
});

test('the eraser removes a whole stroke, and Undo restores it', async ({ page }) => {
  await moveFingers(page, FIRST_LINE);
  await moveFingers(page, SECOND_LINE);
  await page.getByRole('radio', { name: 'Eraser' }).click();
  await moveFingers(page, createLine([400, 100], [400, 300]));
  await expect(getStrokes(page)).toHaveCount(1);
  await pressButton(page, 'Undo');
  await expect(getStrokes(page)).toHaveCount(2);
});

test('two fingers scroll to the next page without drawing', async ({ page }) => {
  await moveFingers(page, FIRST_LINE);
  await moveFingers(page, UPWARD_SWIPE, { fingerCount: 2 });
  await expect(page.getByText('Page 2 of 2')).toBeVisible();
  await expect(getStrokes(page)).toHaveCount(1);
});

test('writing on the last page adds another', async ({ page }) => {
  await moveFingers(page, FIRST_LINE);
  const firstPageBox = await getPage(page).boundingBox();
  await pressButton(page, 'Scroll down');
  await expect.poll(async () => (await getPage(page, 2).boundingBox())?.y).toBeCloseTo(firstPageBox!.y, 0);
  await moveFingers(page, SECOND_LINE, { pageNumber: 2 });
  await expect(page.getByText('Page 2 of 3')).toBeVisible();
  await expect(getStrokes(page, 2)).toHaveCount(1);
});

test('a finger scrolls and leaves no mark once a stylus is seen', async ({ page }) => {
  await moveStylus(page, FIRST_LINE);
  await expect(page.getByText('Finger scrolls')).toBeVisible();
  await moveFingers(page, UPWARD_SWIPE);
  await expect(page.getByText('Page 2 of 2')).toBeVisible();
  await expect(getStrokes(page)).toHaveCount(1);
});

test('the toggle lets a finger draw beside a stylus', async ({ page }) => {
  await moveStylus(page, FIRST_LINE);
  await pressButton(page, /^Finger scrolls/);
  await moveStylus(page, SECOND_LINE);
  await moveFingers(page, createLine([100, 800], [700, 800]));
  await expect(getStrokes(page)).toHaveCount(3);
});

test('a stylus draws thicker under more pressure', async ({ page }) => {
  await moveStylus(page, FIRST_LINE, 0.15);
  await moveStylus(page, SECOND_LINE, 0.95);
  await expect(getStrokes(page)).toHaveCount(2);
  const lightStroke = await measureStroke(getStrokes(page).first());
  expect((await measureStroke(getStrokes(page).last())).height).toBeGreaterThan(lightStroke.height * 1.5);
});
