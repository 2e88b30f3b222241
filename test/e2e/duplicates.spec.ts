import { expect, test } from '@playwright/test';

import { launchApp, pressButton } from './launchApp';
import { getBodyInput, saveTypedNote, startTypedNote } from './noteSteps';

const BODY = 'The shepherd leaves the ninety-nine and goes after the one until he finds it.';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await saveTypedNote(page, { title: 'The lost sheep', body: BODY });
  await pressButton(page, 'Back');
  await startTypedNote(page);
  await page.evaluate((text) => navigator.clipboard.writeText(text), BODY);
});

test('acceptance 11: pasting the text of an existing note shows a duplicate warning', async ({ page }) => {
  await getBodyInput(page).press('ControlOrMeta+V');
  const warning = page.getByRole('dialog', { name: 'This looks like a duplicate' });
  await expect(warning.getByText('The lost sheep')).toBeVisible();
});

test('the warning after the toolbar’s Paste opens the existing note', async ({ page }) => {
  await pressButton(page, 'Paste');
  await pressButton(page, 'Open that note');
  await expect(page.getByRole('heading', { name: 'The lost sheep' })).toBeVisible();
});
