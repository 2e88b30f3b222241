import { test } from '@playwright/test';

import { launchApp, pressButton } from '../e2e/launchApp';
import { startPlan } from '../e2e/startPlan';
import { captureScreen } from './captureScreen';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await pressButton(page, /^Choose a reading plan/);
});

test('starter plan', async ({ page }) => {
  await captureScreen(page, 'plans-list-empty');
  await pressButton(page, /^First 30 days/);
  await captureScreen(page, 'plans-preview');
  await pressButton(page, 'Back');
  await startPlan(page, 'First 30 days', '2027-01-08');
  await pressButton(page, 'Plan options');
  await captureScreen(page, 'plans-options');
  await pressButton(page, 'End this plan');
  await captureScreen(page, 'plans-end-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Read now');
  await captureScreen(page, 'plans-reading');
  await pressButton(page, 'Continue to Genesis 15:1–6');
  await page.getByRole('button', { name: 'Mark as read' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans-reading-end');
  await pressButton(page, 'Mark as read');
  await page.getByRole('radio', { name: 'All days' }).click();
  await captureScreen(page, 'plans-all-days');
});

test('yearly plan', async ({ page }) => {
  await startPlan(page, 'Bible in a year', '2027-01-08');
  await captureScreen(page, 'plans-still-to-read');
  for (const dayNumber of [1, 2, 3, 4])
    await page.getByRole('checkbox', { name: `Day ${dayNumber} read` }).click();
  await captureScreen(page, 'plans-up-to-date');
  await pressButton(page, 'Back');
  await captureScreen(page, 'plans-list');
});
