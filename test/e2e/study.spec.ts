import { expect, test } from '@playwright/test';

import { launchApp, pressButton } from './launchApp';
import { advanceMinutes, isBlockingApps } from './studyActions';

test('acceptance 7: a study cannot finish until a reflection is saved, and blocking then lifts', async ({
  page,
}) => {
  await launchApp(page, { blocker: 'granted' });
  await pressButton(page, 'Start study');
  await pressButton(page, 'Begin');
  await expect(page.getByText('15 min left')).toBeVisible();
  expect(await isBlockingApps(page)).toBe(true);

  await advanceMinutes(page, 15);
  await pressButton(page, 'Save reflection');
  await expect(page.getByText('Write a few words first. One line is enough.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Amen' })).toHaveCount(0);
  expect(await isBlockingApps(page)).toBe(true);

  await page.getByRole('textbox', { name: 'Your reflection' }).fill('Light came before the sun.');
  await pressButton(page, 'Save reflection');
  await expect(page.getByRole('button', { name: 'Amen' })).toBeVisible();
  expect(await isBlockingApps(page)).toBe(false);

  await pressButton(page, 'Amen');
  await expect(page.getByText('Go in peace')).toBeVisible();
});

test('a study and its draft survive process termination', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Start study');
  await pressButton(page, 'Begin');
  await pressButton(page, 'Reflect now');
  await page.getByRole('textbox', { name: 'Your reflection' }).fill('Half a thought');
  await expect(page.getByText('Draft saved')).toBeVisible();

  await launchApp(page, { now: '2027-01-11T11:00' });
  await pressButton(page, 'Resume study');
  await expect(page.getByRole('textbox', { name: 'Your reflection' })).toHaveValue('Half a thought');
});
