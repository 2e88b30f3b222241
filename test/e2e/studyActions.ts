import type { Page } from '@playwright/test';

export async function advanceMinutes(page: Page, minutes: number): Promise<void> {
  await page.evaluate((durationMs) => window.sheafDev.clock.advanceTime(durationMs), minutes * 60_000);
}

export function isBlockingApps(page: Page): Promise<boolean> {
  return page.evaluate(() => window.sheafDev.appBlocker.blockedUntil !== null);
}
