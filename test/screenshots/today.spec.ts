import { expect, test } from '@playwright/test';

import { launchApp, pressButton } from '../e2e/launchApp';
import { startPlan } from '../e2e/startPlan';
import { captureScreen } from './captureScreen';

test('fresh install', async ({ page }) => {
  await launchApp(page);
  await captureScreen(page, 'today-empty');
  await launchApp(page, { now: '2026-09-30T09:00' });
  await captureScreen(page, 'today-longest-date');
  await launchApp(page, { now: '2027-08-09T09:00' });
  await captureScreen(page, 'today-long-promise');
});

test('demo journal', async ({ page }) => {
  await launchApp(page, { demo: '1' });
  await captureScreen(page, 'today-full');
  await pressButton(page, 'More choices');
  await captureScreen(page, 'today-follow-up-menu');
  await launchApp(page, { demo: '1', now: '2027-01-12T09:00' });
  await captureScreen(page, 'today-next-day');
});

test('active study session', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, /^Choose a reading plan/);
  await startPlan(page, 'First 30 days', '2027-01-11');
  await page.getByRole('checkbox', { name: 'Day 1 read' }).click();
  await pressButton(page, 'Study');
  await pressButton(page, 'Begin');
  await expect(page.getByText('Chapter 15')).toBeVisible();
  await launchApp(page);
  await captureScreen(page, 'today-resume-study');
});
