import { expect, test } from '@playwright/test';

import { launchApp, openTab, pressButton } from './launchApp';

test('acceptance 6: a private prayer is found only after the biometric unlock', async ({ page }) => {
  await launchApp(page, { demo: '1', auth: 'ok' });
  await openTab(page, 'Prayer');
  await pressButton(page, 'Search');
  await page.getByRole('textbox', { name: 'Search or ask' }).fill('lodgers');
  const result = page.getByRole('button', { name: /^Tom and me/ });

  await expect(page.getByText('Nothing found', { exact: true })).toBeVisible();
  await expect(result).toHaveCount(0);

  await pressButton(page, 'Include private prayers');
  await expect(result).toBeVisible();

  await pressButton(page, 'Lock private prayers');
  await expect(page.getByText('Try asking')).toBeVisible();
  await expect(page.getByText(/lodgers/)).toHaveCount(0);
});

test('a question finds a prayer by a related word, and becomes a recent search', async ({ page }) => {
  const question = 'When was I worried last year?';
  await launchApp(page, { demo: '1' });
  await pressButton(page, 'Search');
  await page.getByRole('textbox', { name: 'Search or ask' }).fill(question);
  await pressButton(page, /^Peace about the scan/);
  await expect(page.getByText(/hospital car park/)).toBeVisible();

  await launchApp(page);
  await pressButton(page, 'Search');
  await expect(page.getByRole('button', { name: question })).toBeVisible();
});
