import { expect, test } from '@playwright/test';

import { launchApp, openTab, pressButton } from './launchApp';
import { getVerse } from './readerActions';
import { openWords, searchDictionary } from './wordActions';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Bible');
});

test('a verse leads to its Greek word, and on to another verse with that word', async ({ page }) => {
  await openWords(page, 'Romans 5:3');
  await page.getByRole('radio', { name: 'patience' }).click();
  await expect(page.getByRole('heading', { name: 'ὑπομονή' })).toBeVisible();
  await pressButton(page, 'Every verse with this word');
  await pressButton(page, /^Luke 8:15 · KJV/);

  await expect(getVerse(page, 15).filter({ hasText: 'with patience' })).toBeInViewport();
});

test('the dictionary finds an inflected form and links to its verse', async ({ page }) => {
  await pressButton(page, 'Dictionary');
  await searchDictionary(page, 'besoms');
  await pressButton(page, /^besom: A brush of twigs/);
  await pressButton(page, 'Isaiah 14:23');

  await expect(getVerse(page, 23).filter({ hasText: 'besom' })).toBeInViewport();
});
