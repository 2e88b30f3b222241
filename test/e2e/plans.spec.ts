import { expect, test } from '@playwright/test';

import { launchApp, pressButton } from './launchApp';
import { startPlan } from './startPlan';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await pressButton(page, /^Choose a reading plan/);
});

test('acceptance 12: a yearly plan started 3 days ago lists 4 days still to read, and 3 once today is read', async ({
  page,
}) => {
  await startPlan(page, 'Bible in a year', '2027-01-08');
  await expect(page.getByRole('radio', { name: 'Still to read (4)' })).toBeChecked();
  await expect(page.getByRole('checkbox')).toHaveCount(4);

  await page.getByRole('checkbox', { name: 'Day 4 read' }).click();
  await expect(page.getByRole('radio', { name: 'Still to read (3)' })).toBeChecked();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
});

test('a day read from Today is still read after a relaunch', async ({ page }) => {
  await startPlan(page, 'First 30 days', '2027-01-08');
  await launchApp(page);
  await pressButton(page, /First 30 days · Day 4$/);
  await pressButton(page, 'Continue to Genesis 15:1–6');
  await pressButton(page, 'Mark as read');
  await expect(page.getByText('Day 4 marked as read')).toBeVisible();

  await launchApp(page);
  await expect(page.getByText('First 30 days · Day 4 · Read')).toBeVisible();
});

test('Jump to today is absent while the current day is visible', async ({ page }) => {
  await startPlan(page, 'Bible in a year', '2027-01-09');
  await page.getByRole('checkbox', { name: 'Day 3 read' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('radio', { name: 'All days' }).click();
  await expect(page.getByRole('checkbox', { name: 'Day 3 read' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Jump to today' })).toBeHidden();
});

test('Jump to today scrolls to the current day of a long plan', async ({ page }) => {
  await startPlan(page, 'Bible in a year', '2026-07-01');
  await page.getByRole('radio', { name: 'All days' }).click();
  await pressButton(page, 'Jump to today');
  await expect(page.getByRole('checkbox', { name: 'Day 195 read' })).toBeInViewport();
});
