import { expect, test } from '@playwright/test';

import { launchApp, pressButton } from '../e2e/launchApp';
import { advanceMinutes } from '../e2e/studyActions';
import { captureScreen } from './captureScreen';

test('a study from setup to its reflection', async ({ page }) => {
  await launchApp(page, { demo: '1', blocker: 'granted' });
  await pressButton(page, 'Start study');
  await page.getByRole('radio', { name: '15' }).click();
  await captureScreen(page, 'study-setup');
  await pressButton(page, 'Begin');
  await expect(page.getByText('15 min left')).toBeVisible();
  await advanceMinutes(page, 3);
  await captureScreen(page, 'study-reading');
  await pressButton(page, 'Close');
  await captureScreen(page, 'study-leave');
  await pressButton(page, /^Come back later/);
  await pressButton(page, 'Resume study');

  await pressButton(page, 'Reflect now');
  await pressButton(page, 'Save reflection');
  await captureScreen(page, 'study-reflection-required');
  await page
    .getByRole('textbox', { name: 'Your reflection' })
    .fill('He calls it good before it is finished. I never let myself do that.');
  await captureScreen(page, 'study-reflection');
  await pressButton(page, 'Save reflection');
  await expect(page.getByText('in prayer')).toBeVisible();
  await advanceMinutes(page, 1.9);
  await captureScreen(page, 'study-prayer');
  await pressButton(page, 'Amen');
  await expect(page.getByText('Go in peace')).toBeVisible();
  await captureScreen(page, 'study-done');
});

test('past reflections', async ({ page }) => {
  await launchApp(page, { demo: '1' });
  await pressButton(page, 'Start study');
  await pressButton(page, 'Reflections');
  await captureScreen(page, 'study-reflections');
  await pressButton(page, /^Lamentations 3/);
  await captureScreen(page, 'study-reread');
  await pressButton(page, 'Edit reflection');
  await captureScreen(page, 'study-edit');
});

test('choosing apps to block', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Start study');
  await pressButton(page, 'Reflections');
  await captureScreen(page, 'study-reflections-empty');
  await pressButton(page, 'Plan a study');
  await page.getByRole('switch', { name: /^Block distracting apps/ }).click();
  await captureScreen(page, 'study-blocking-permission');
  await pressButton(page, 'Allow blocking');
  await pressButton(page, 'Allow');
  await page.getByRole('switch', { name: 'Social' }).click();
  await captureScreen(page, 'study-blocking-apps');
});

test('a study without the blocking permission', async ({ page }) => {
  await launchApp(page, { blocker: 'denied' });
  await pressButton(page, 'Start study');
  await page.getByRole('switch', { name: /^Block distracting apps/ }).click();
  await captureScreen(page, 'study-setup-denied');
  await pressButton(page, 'Begin');
  await expect(page.getByText('15 min left')).toBeVisible();
  await captureScreen(page, 'study-reading-denied');
});
