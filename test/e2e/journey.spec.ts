import { expect, test } from '@playwright/test';

import { launchApp, openTab, pressButton } from './launchApp';

test.beforeEach(({ page }) => launchApp(page, { demo: '1', auth: 'ok' }));

test('a prayer logged on the Prayer tab marks the day in Journey', async ({ page }) => {
  await launchApp(page, { now: '2027-02-02T09:00' });
  await openTab(page, 'Journey');
  await expect(page.getByRole('img', { name: 'Prayed this week: not yet' })).toBeVisible();
  await openTab(page, 'Prayer');
  await page
    .getByRole('button', { name: /^Pray: / })
    .first()
    .click();
  await openTab(page, 'Journey');

  await expect(page.getByRole('img', { name: 'Prayed this week: Tuesday' })).toBeVisible();
});

test('the year review turns to its last page and saves a PDF', async ({ page }) => {
  await openTab(page, 'Journey');
  await pressButton(page, '2026 in review');
  for (let pageNumber = 2; pageNumber <= 8; pageNumber++) {
    await pressButton(page, 'Next page');
    await expect(page.getByRole('img', { name: `Page ${pageNumber} of 8` })).toBeVisible();
  }
  await expect(page.getByText('Lamentations 3:22–23 · KJV')).toBeInViewport();
  await pressButton(page, 'Save as PDF');

  await expect(page.frameLocator('iframe').getByRole('heading', { name: /prayers answered/ })).toBeVisible();
});
