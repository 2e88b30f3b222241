import { expect, type Locator, type Page } from '@playwright/test';

import type { TabParams } from '../../src/models/routes/RootStackParams';

/**
 * Opens the preview on Monday, January 11, 2027, past the first run. `parameters` are its URL parameters;
 * null removes a default. Calling it again on the same page is a relaunch after process termination.
 */
export async function launchApp(page: Page, parameters: Record<string, string | null> = {}): Promise<void> {
  const url = new URL(process.env.PREVIEW_URL ?? '');
  for (const [name, value] of Object.entries({ now: '2027-01-11T09:00', onboarded: '1', ...parameters })) {
    if (value !== null) url.searchParams.set(name, value);
  }
  if (page.url() === 'about:blank') {
    page.on('pageerror', (error) => expect.soft(error.stack, 'uncaught error in the page').toBeUndefined());
  }
  await page.goto(url.href);
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: 60_000 });
}

export async function openTab(page: Page, name: keyof TabParams): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** A string `name` must match the whole label. */
export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}
