import { expect, test } from '@playwright/test';

import { launchApp, pressButton } from './launchApp';

test('one tap after launch focuses the body of a new note', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'New note');
  await expect(page.getByRole('textbox', { name: 'Note', exact: true })).toBeFocused();
});

test('a snoozed follow-up has no replacement until the next day', async ({ page }) => {
  const snoozeButton = page.getByRole('button', { name: 'Not now' });
  await launchApp(page, { demo: '1' });
  await snoozeButton.click();
  await expect(page.getByText('Set aside for two weeks')).toBeVisible();

  await launchApp(page, { demo: '1', now: '2027-01-11T21:00' });
  await expect(page.getByText('Word of the day')).toBeVisible();
  await expect(snoozeButton).toBeHidden();

  await launchApp(page, { demo: '1', now: '2027-01-12T07:00' });
  await expect(snoozeButton).toBeVisible();
});
