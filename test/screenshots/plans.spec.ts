import { expect, test, type Page } from '@playwright/test';

import { launchApp, pressButton } from '../e2e/launchApp';
import { startPlan } from '../e2e/startPlan';
import { captureScreen } from './captureScreen';

/** Bypasses the query cache, so the screens show the change only on their next fetch. */
async function runSql(page: Page, sql: string): Promise<void> {
  await page.evaluate((statement) => window.sheafDev.journalDatabase.run(statement), sql);
}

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

test('finished plan', async ({ page }) => {
  await startPlan(page, 'First 30 days', '2026-12-13');
  await runSql(page, `UPDATE plan_days SET read_at = date || 'T12:00:00.000Z' WHERE day_index > 0`);
  await page.getByRole('checkbox', { name: 'Day 1 read' }).click();
  await expect(page.getByText('You’ve followed the whole story')).toBeVisible();
  await captureScreen(page, 'plans-finished');
});

test('deleted plan', async ({ page }) => {
  await startPlan(page, 'First 30 days', '2027-01-11');
  await runSql(page, 'DELETE FROM plans');
  await pressButton(page, 'Read now');
  await expect(page.getByText('This plan has ended')).toBeVisible();
  await captureScreen(page, 'plans-ended');
});
