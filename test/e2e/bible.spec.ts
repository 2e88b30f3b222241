import { expect, test, type Page } from '@playwright/test';

import { launchApp, openTab, pressButton } from './launchApp';
import { getVerse, highlightVerse, openPassage } from './readerActions';

async function swipeHorizontally(page: Page, startX: number, endX: number): Promise<void> {
  await page.mouse.move(startX, 400);
  await page.mouse.down();
  await page.mouse.move(endX, 400, { steps: 8 });
  await page.mouse.up();
}

async function getBottomEdge(page: Page, verse: number): Promise<number> {
  const box = await getVerse(page, verse).boundingBox();
  return box!.y + box!.height;
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Bible');
  await expect(getVerse(page, 1)).toContainText('In the beginning God created');
});

test('acceptance 4: Psalms 119 shows the KJV text in airplane mode', async ({ page, context }) => {
  await context.setOffline(true);
  await pressButton(page, /choose a passage/);
  await pressButton(page, 'Psalms');
  await pressButton(page, 'Chapter 119');

  await expect(getVerse(page, 1)).toContainText('Blessed are the undefiled in the way');
  await expect(page.getByRole('button', { name: /^KJV/ })).toBeVisible();
});

test('acceptance 5: highlighting green and then pink leaves one pink highlight', async ({ page }) => {
  await highlightVerse(page, 3, 'green');
  await highlightVerse(page, 3, 'pink');
  await pressButton(page, 'Highlights');

  const highlights = page.getByRole('button', { name: /^Genesis 1:\d+ · KJV/ });
  await expect(highlights).toHaveCount(1);
  await expect(highlights).toHaveAccessibleName(/^Genesis 1:3 · KJV, pink/);
});

for (const verse of [2, 105, 176]) {
  test(`opening Psalm 119:${verse} scrolls to the verse and marks it briefly`, async ({ page }) => {
    await openPassage(page, `Psalm 119:${verse}`);
    await expect(page.getByTestId('target-mark')).toBeInViewport();
    await expect(page.getByTestId('target-mark')).toHaveCount(0);
    await expect(getVerse(page, verse)).toBeInViewport({ ratio: 0.99 });
  });
}

test('opening a short verse at the largest text size scrolls to it', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.evaluate(() => window.sheafPreview.updateSettings({ readerTextScale: 1.8 }));
  await openPassage(page, 'John 11:35');
  await expect(getVerse(page, 35)).toBeInViewport({ ratio: 0.99 });
});

test('a swipe turns the chapter across books', async ({ page }) => {
  await openPassage(page, 'Malachi 4');
  await swipeHorizontally(page, 330, 60);
  await expect(getVerse(page, 1)).toContainText('The book of the generation of Jesus Christ');
  await swipeHorizontally(page, 60, 330);
  await expect(getVerse(page, 1)).toContainText('the day cometh, that shall burn as an oven');
});

test('a selected verse scrolls above the sheet on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPassage(page, 'Romans 5');
  await getVerse(page, 2).click();
  await page.getByRole('button', { name: 'Copy' }).click({ trial: true });
  const titleBox = await page.getByRole('heading', { name: 'Romans 5:2' }).boundingBox();
  await expect.poll(() => getBottomEdge(page, 2)).toBeLessThan(titleBox!.y);
});

test('the position is restored on launch', async ({ page }) => {
  await openPassage(page, 'Psalm 119:105');
  await expect(getVerse(page, 105)).toBeInViewport();
  await launchApp(page);
  await openTab(page, 'Bible');
  await expect(getVerse(page, 105)).toBeInViewport({ ratio: 0.99 });
});

test('changing the version keeps the visible verse', async ({ page }) => {
  await openPassage(page, 'Psalm 119:105');
  await pressButton(page, /choose a version/);
  await page.getByRole('radio', { name: /^World English Bible/ }).click();
  await expect(getVerse(page, 105)).toContainText('Your word is a lamp to my feet');
  await expect(getVerse(page, 105)).toBeInViewport({ ratio: 0.99 });
});

test('changing the text size keeps the visible verse', async ({ page }) => {
  await openPassage(page, 'Psalm 119:105');
  await pressButton(page, 'Text options');
  for (const percent of [110, 125, 140]) {
    await pressButton(page, 'Larger text');
    await expect(page.getByText(`${percent}%`)).toBeVisible();
  }
  await pressButton(page, 'Close');
  await expect(getVerse(page, 105)).toBeInViewport({ ratio: 0.99 });
});

test('the position follows scrolling', async ({ page }) => {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('sheaf.reader')))
    .toMatch(/"verseStart":\d\d/);
  await launchApp(page);
  await openTab(page, 'Bible');
  await expect(getVerse(page, 16)).toBeInViewport();
});

test('search results page to the last match', async ({ page }) => {
  await pressButton(page, 'Search the Bible');
  await page.getByRole('textbox', { name: 'Search the Bible' }).fill('"fear not"');
  await page.getByText('Genesis 15:1 · KJV').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Revelation 1:17 · KJV')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
