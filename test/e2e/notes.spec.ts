import { expect, test } from '@playwright/test';

import { launchApp, openTab, pressButton } from './launchApp';
import { getBodyInput, saveTypedNote, startTypedNote } from './noteSteps';

test.beforeEach(({ page }) => launchApp(page));

test('acceptance 1: a fresh install shows the empty Notes state with a New button', async ({ page }) => {
  await openTab(page, 'Notes');
  await expect(page.getByText('Your first sermon starts here')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New', exact: true })).toBeVisible();
});

test('acceptance 2: a typed reference opens the reader at its verse', async ({ page }) => {
  await startTypedNote(page);
  await page.keyboard.type('John 3:16');
  await pressButton(page, 'Open John 3:16');
  await expect(page.getByRole('button', { name: 'John 3, choose a passage' })).toBeVisible();
  await expect(page.getByText('For God so loved the world').filter({ visible: true })).toBeInViewport();
});

test('acceptance 3: accepting the series suggestion lists both notes in date order', async ({ page }) => {
  await saveTypedNote(page, { title: 'Peace with God', speaker: 'Pastor Okafor', body: 'Romans 5' });
  await launchApp(page, { now: '2027-01-17T11:00' });
  await saveTypedNote(page, { title: 'Alive again', speaker: 'Okafor', body: 'Romans 6' });
  await pressButton(page, 'Create series');
  await expect(page.getByRole('button', { name: /^\d/ })).toHaveText([
    /Peace with God.*Pastor Okafor.*Jan 11.*Romans 5/,
    /Alive again.*Okafor.*Jan 17.*Romans 6/,
  ]);
});

test('opens the reader from an inline link once the input has lost focus', async ({ page }) => {
  await startTypedNote(page);
  await page.keyboard.type('The last verse is Ps 119:176');
  await getBodyInput(page).blur();
  await page.getByRole('link', { name: 'Ps 119:176' }).click();
  await expect(
    page.getByText('I have gone astray like a lost sheep').filter({ visible: true }),
  ).toBeInViewport();
});

test('returns from the reader to the same text and caret', async ({ page }) => {
  await startTypedNote(page);
  await page.keyboard.type('John 3:16 end');
  for (let count = 0; count < ' end'.length; count++) await page.keyboard.press('ArrowLeft');
  await pressButton(page, 'Open');
  await expect(page.getByRole('button', { name: 'John 3, choose a passage' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getBodyInput(page)).toBeFocused();
  await page.keyboard.type(' middle');
  await expect(getBodyInput(page)).toHaveValue('John 3:16 middle end');
});

test('continues a bullet list on Return and ends it on an empty bullet', async ({ page }) => {
  await startTypedNote(page);
  await page.keyboard.type('- one\ntwo\n\nafter', { delay: 20 });
  await expect(getBodyInput(page)).toHaveValue('- one\n- two\nafter');
});

test('keeps a draft through process termination', async ({ page }) => {
  await startTypedNote(page);
  await page.keyboard.type('Grace is a change of owner');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await launchApp(page);
  await openTab(page, 'Notes');
  await expect(page.getByRole('button', { name: /Grace is a change of owner.*Draft/ })).toBeVisible();
});

test('opens the reader beside the note in a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await startTypedNote(page);
  await page.keyboard.type('Rom 5:1');
  await pressButton(page, 'Open Romans 5:1');
  await expect(page.getByRole('button', { name: 'Romans 5, choose a passage' })).toBeInViewport();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeInViewport();
});
