import { expect, test } from '@playwright/test';

import { launchApp, openTab, pressButton } from '../e2e/launchApp';
import { openWords, searchDictionary } from '../e2e/wordActions';
import { captureScreen } from './captureScreen';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Bible');
});

test('Greek words', async ({ page }) => {
  await openWords(page, 'Romans 5:3');
  await page.getByRole('radio', { name: 'patience' }).click();
  await captureScreen(page, 'words-sheet-greek');
  await pressButton(page, 'Every verse with this word');
  await captureScreen(page, 'words-occurrences');
});

test('Hebrew words while reading WEB', async ({ page }) => {
  await page.evaluate(() => window.sheafPreview.updateSettings({ bibleVersion: 'WEB' }));
  await openWords(page, 'Genesis 1:1');
  await captureScreen(page, 'words-sheet-hebrew');
});

test('a verse without tags', async ({ page }) => {
  await openWords(page, 'Luke 6:41');
  await captureScreen(page, 'words-sheet-empty');
});

test('dictionary', async ({ page }) => {
  await pressButton(page, 'Dictionary');
  await captureScreen(page, 'dictionary-suggestions');
  await searchDictionary(page, 'telephone');
  await captureScreen(page, 'dictionary-no-results');
  await searchDictionary(page, 'Abra');
  await captureScreen(page, 'dictionary-results');
  await pressButton(page, /^Abraham: /);
  await captureScreen(page, 'dictionary-name');
  await pressButton(page, 'Back');
  await searchDictionary(page, 'waiteth');
  await pressButton(page, /^wait: /);
  await captureScreen(page, 'dictionary-word');
  await pressButton(page, /^qâvâh/);
  await expect(page.getByText('How the KJV translates it')).toBeVisible();
  await captureScreen(page, 'words-entry');
});
