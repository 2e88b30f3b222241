import { expect, test } from '@playwright/test';

import { OUTLINE_EXAMPLE } from '../../src/domain/import/outlineFormat';
import { chooseOutlineFile } from './importSteps';
import { launchApp, openTab, pressButton } from './launchApp';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Notes');
  await pressButton(page, 'Import notes');
});

test('acceptance 10: an invalid JSON file shows its errors and creates no note', async ({ page }) => {
  const lines = [
    '[',
    '{"title": "Valid", "date": "2026-03-01"},',
    '{"date": "2026-03-08"},',
    '{"title": "C", "date": "2026-02-30"}',
    ']',
  ];
  await chooseOutlineFile(page, lines.join('\n'));

  await expect(page.getByText('Line 3')).toBeVisible();
  await expect(page.getByText('Note 2: The title is missing')).toBeVisible();
  await expect(page.getByText('Line 4')).toBeVisible();
  await expect(page.getByText('isn’t a day on the calendar')).toBeVisible();

  await launchApp(page);
  await openTab(page, 'Notes');
  await expect(page.getByText('Your first sermon starts here')).toBeVisible();
});

test('an imported outline opens as a note with its passage and points', async ({ page }) => {
  await chooseOutlineFile(page, OUTLINE_EXAMPLE);
  await pressButton(page, 'Add 1 note');
  await pressButton(page, /^The lost sheep/);

  await expect(page.getByRole('button', { name: 'Luke 15:1–7', exact: true })).toBeVisible();
  await expect(page.getByText('He carries it home', { exact: true })).toBeVisible();
});
