import { expect, test } from '@playwright/test';

import { OUTLINE_EXAMPLE } from '../../src/domain/import/outlineFormat';
import { chooseOutlineFile } from '../e2e/importSteps';
import { launchApp, openTab, pressButton } from '../e2e/launchApp';
import { getBodyInput, saveTypedNote, startTypedNote } from '../e2e/noteSteps';
import { captureScreen } from './captureScreen';

const INVALID_FILE = `[
  { "title": "Peace with God", "date": "03/04/2026" }
  { "date": "2026-03-11" },
  { "title": "Alive to God", "date": "2026-02-30" }
]`;

const OUTLINES = [
  { ...JSON.parse(OUTLINE_EXAMPLE), church: 'Hillside Chapel' },
  { title: 'The lost sheep', date: '2027-01-11', passages: 'Luke 15:1-7' },
  { title: 'Nothing in all creation will be able to separate us from the love of God', date: '2026-03-22' },
];

test('import and duplicates', async ({ page }) => {
  const body = 'The shepherd leaves the ninety-nine and goes after the one until he finds it.';
  await launchApp(page);
  await saveTypedNote(page, { title: 'The lost sheep', speaker: 'Pastor Okafor', body });
  await pressButton(page, 'Back');

  await openTab(page, 'Notes');
  await pressButton(page, 'Import notes');
  await captureScreen(page, 'import-start');
  await chooseOutlineFile(page, INVALID_FILE);
  await expect(page.getByText('Nothing was imported')).toBeVisible();
  await captureScreen(page, 'import-errors');
  await chooseOutlineFile(page, JSON.stringify(OUTLINES));
  await expect(page.getByText('3 notes found')).toBeVisible();
  await captureScreen(page, 'import-preview');
  await pressButton(page, 'Back');

  await startTypedNote(page);
  await getBodyInput(page).fill(body);
  await expect(page.getByText('This looks like a duplicate')).toBeVisible();
  await captureScreen(page, 'import-duplicate-warning');
});
