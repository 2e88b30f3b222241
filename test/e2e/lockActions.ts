import type { Page } from '@playwright/test';

import { openTab, pressButton } from './launchApp';

async function setVisibilityState(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** Sends the app to the background for `durationMs` of its clock, and brings it back. */
export async function stayInBackground(page: Page, durationMs = 0): Promise<void> {
  await setVisibilityState(page, 'hidden');
  await page.evaluate((duration) => window.sheafDev.clock.advanceTime(duration), durationMs);
  await setVisibilityState(page, 'visible');
}

/** Answers the preview's authentication dialog, which opens unless the `auth` parameter is set. */
export async function answerPrompt(page: Page, response: 'Authenticate' | 'Fail' | 'Cancel'): Promise<void> {
  await pressButton(page.getByRole('dialog', { name: 'Simulated authentication' }), response);
}

/** Requires the `auth=ok` parameter. */
export async function unlockPrivatePrayers(page: Page): Promise<void> {
  await openTab(page, 'Prayer');
  await page.getByRole('radio', { name: 'Private' }).click();
  await pressButton(page, 'Unlock');
  await page.getByRole('button', { name: 'Lock now' }).waitFor();
}
