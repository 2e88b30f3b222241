import { expect, test, type Page, type Route } from '@playwright/test';

import { launchApp, openTab, pressButton } from '../e2e/launchApp';
import { getVerse, highlightVerse, openPassage } from '../e2e/readerActions';
import { captureScreen } from './captureScreen';

async function launchReader(page: Page, parameters: Record<string, string> = {}): Promise<void> {
  await launchApp(page, parameters);
  await openTab(page, 'Bible');
}

async function readPassage(page: Page, reference: string): Promise<void> {
  await openPassage(page, reference);
  await expect(page.getByTestId('target-mark')).toHaveCount(0);
}

test('reader', async ({ page }) => {
  await launchReader(page, { demo: '1' });
  await readPassage(page, 'Romans 5');
  await captureScreen(page, 'bible-reader');
  await pressButton(page, /^\d+ notes?/);
  await captureScreen(page, 'bible-margin');
  await pressButton(page, 'Close');
  await getVerse(page, 3).click();
  await captureScreen(page, 'bible-verse-sheet');
  await pressButton(page, 'Close');
  await readPassage(page, 'Psalm 23');
  await captureScreen(page, 'bible-psalm-title');
  await readPassage(page, 'Psalm 119:7');
  await captureScreen(page, 'bible-acrostic');
});

test('text options and versions', async ({ page }) => {
  await launchReader(page);
  await readPassage(page, 'Matthew 5');
  await pressButton(page, 'Text options');
  await captureScreen(page, 'bible-text-options');
  await page.getByRole('switch', { name: 'Words of Jesus in red' }).click();
  await pressButton(page, 'Close');
  await pressButton(page, /choose a version/);
  await captureScreen(page, 'bible-versions');
  await pressButton(page, /^New International Version/);
  await captureScreen(page, 'bible-version-needs-connection');
  await pressButton(page, 'Not now');
  await pressButton(page, /choose a version/);
  await page.getByRole('radio', { name: /^World English Bible/ }).click();
  await readPassage(page, 'Luke 17:34');
  await captureScreen(page, 'bible-omitted-verse');
  await readPassage(page, 'Song 1');
  await captureScreen(page, 'bible-speakers');
});

test('passage picker', async ({ page }) => {
  await launchReader(page);
  await readPassage(page, 'Psalm 23');
  await readPassage(page, 'Romans 5');
  await pressButton(page, /choose a passage/);
  await captureScreen(page, 'bible-picker-books');
  await pressButton(page, 'Romans, current');
  await captureScreen(page, 'bible-picker-chapters');
  await pressButton(page, 'All books');
  await page.getByRole('textbox', { name: 'Book or reference' }).fill('john');
  await captureScreen(page, 'bible-picker-typed');
  await page.getByRole('textbox', { name: 'Book or reference' }).fill('john 22');
  await captureScreen(page, 'bible-picker-no-match');
});

test('loading and error states', async ({ page }) => {
  const routeRequest = new Promise<Route>(
    (resolve) => void page.route(/scripture.*\.db/, resolve, { times: 1 }),
  );
  await launchReader(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  // captureScreen waits until loading has ended.
  await page.screenshot({ path: 'screenshots/light/bible-reader-loading.png' });
  await page.route(/scripture.*\.db/, (route) => route.abort());
  await (await routeRequest).abort();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'bible-reader-error');
  await pressButton(page, 'Search the Bible');
  await page.getByRole('textbox', { name: 'Search the Bible' }).fill('love');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'bible-search-error');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await expect(page.getByText('281 verses · KJV')).toBeVisible();
});

test('search', async ({ page }) => {
  await launchReader(page);
  await pressButton(page, 'Search the Bible');
  const field = page.getByRole('textbox', { name: 'Search the Bible' });
  await field.fill('"fear not"');
  await field.press('Enter');
  await expect(page.getByText('63 verses · KJV')).toBeVisible();
  await captureScreen(page, 'bible-search-results');
  await field.fill('shephe');
  await expect(page.getByText('No verses found')).toBeVisible();
  await captureScreen(page, 'bible-search-empty');
  await field.fill('');
  await expect(page.getByText('Recent searches')).toBeVisible();
  await captureScreen(page, 'bible-search-intro');
  await page.getByRole('radio', { name: 'Book' }).click();
  await captureScreen(page, 'bible-search-book');
});

test('highlights', async ({ page }) => {
  await launchReader(page);
  await pressButton(page, 'Highlights');
  await captureScreen(page, 'bible-highlights-empty');
  await pressButton(page, 'Open the Bible');
  await readPassage(page, 'Psalm 23');
  await highlightVerse(page, 1, 'yellow');
  await highlightVerse(page, 3, 'blue');
  await highlightVerse(page, 4, 'pink');
  await pressButton(page, 'Highlights');
  await captureScreen(page, 'bible-highlights');
  await page.getByRole('radio', { name: 'Green' }).click();
  await captureScreen(page, 'bible-highlights-unused-color');
  await pressButton(page, 'Show all colors');
  await pressButton(page, /^Psalm 23:3/);
  await expect(page.getByTestId('target-mark')).toBeVisible();
  await expect(page.getByTestId('target-mark')).toHaveCount(0);
  await captureScreen(page, 'bible-pushed-reader');
});
