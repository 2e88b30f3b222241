import { expect, test, type Page } from '@playwright/test';

import { launchApp, pressButton } from './launchApp';
import { getBodyInput, saveTypedNote, startTypedNote } from './noteSteps';
import { getVerse } from './readerActions';

const EXPECTED_BODY = /^Rom 5:1\s+> In the beginning God created/;

async function insertSearchResult(page: Page): Promise<void> {
  await pressButton(page, 'Search the Bible');
  await page.getByRole('textbox', { name: 'Search the Bible' }).fill('"in the beginning God"');
  await pressButton(page, /^Genesis 1:1 · KJV/);
  await getVerse(page, 1).click();
  await pressButton(page, 'Note');
}

for (const [layout, width] of [
  ['above', 390],
  ['beside', 1024],
] as const) {
  test(`a verse found from the reader ${layout} a new note is inserted into that note`, async ({ page }) => {
    await page.setViewportSize({ width, height: 768 });
    await launchApp(page);
    await startTypedNote(page);
    await page.keyboard.type('Rom 5:1');
    await pressButton(page, 'Open Romans 5:1');
    await insertSearchResult(page);
    await expect(getBodyInput(page)).toHaveValue(EXPECTED_BODY);
  });
}

test('Back returns to the reading view after a found verse is inserted', async ({ page }) => {
  await launchApp(page);
  await saveTypedNote(page, { title: 'Peace', body: 'Rom 5:1' });
  await page.getByRole('link', { name: /Rom/ }).click();
  await insertSearchResult(page);
  await expect(getBodyInput(page)).toHaveValue(EXPECTED_BODY);
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Peace' })).toBeVisible();
});
