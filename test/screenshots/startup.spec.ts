import { expect, test } from '@playwright/test';

import { launchApp } from '../e2e/launchApp';
import { captureScreen } from './captureScreen';

const FAILURES = [
  { name: 'newer-journal', schemaVersion: 9999, heading: 'Please update Sheaf' },
  // Migration 1 fails on a journal that already has its tables.
  { name: 'unreadable-journal', schemaVersion: 0, heading: 'Your journal couldn’t be opened' },
];

for (const { name, schemaVersion, heading } of FAILURES) {
  test(`startup failure: ${name}`, async ({ page }) => {
    await launchApp(page);
    await page.evaluate(
      (sql) => window.sheafDev.journalDatabase.execute(sql),
      `PRAGMA user_version = ${schemaVersion}`,
    );
    await launchApp(page);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, `startup-${name}`);
  });
}
