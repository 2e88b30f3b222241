import { expect, test } from '@playwright/test';

import { launchApp, pressButton } from './launchApp';

const FRESH_INSTALL = { onboarded: null, auth: 'ok', notifications: 'granted' };

test('the first run ends on an empty Today and does not repeat', async ({ page }) => {
  await launchApp(page, FRESH_INSTALL);
  await pressButton(page, 'Get started');
  await expect(page.getByText('A backup file is the only backup')).toBeVisible();
  await pressButton(page, 'Turn on app lock');
  await pressButton(page, 'Allow notifications');
  await expect(page.getByText('Write your first note')).toBeVisible();

  await launchApp(page, FRESH_INSTALL);
  await expect(page.getByRole('heading', { name: 'Monday, January 11' })).toBeVisible();
});

test('the welcome opens Restore and returns from it', async ({ page }) => {
  await launchApp(page, FRESH_INSTALL);
  await pressButton(page, 'Restore from a backup');
  await expect(page.getByRole('heading', { name: /Restore/ }).first()).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});
