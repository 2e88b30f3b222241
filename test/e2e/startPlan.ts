import { expect, type Page } from '@playwright/test';

import { pressButton } from './launchApp';

/** Starts a bundled plan from the Plans screen, and leaves its page open. */
export async function startPlan(page: Page, title: string, startDate: string): Promise<void> {
  await pressButton(page, new RegExp(`^${title},`));
  await pressButton(page, /^Start date/);
  await page.getByLabel('Date picker').fill(startDate);
  await pressButton(page, 'Done');
  await pressButton(page, 'Start this plan');
  await expect(page.getByRole('radio', { name: 'All days' })).toBeVisible();
}
