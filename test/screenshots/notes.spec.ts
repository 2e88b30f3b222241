import { expect, test } from '@playwright/test';

import { launchApp, openTab, pressButton } from '../e2e/launchApp';
import { getBodyInput, saveTypedNote, startTypedNote } from '../e2e/noteSteps';
import { captureScreen } from './captureScreen';

test('empty notes', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Notes');
  await captureScreen(page, 'notes-empty');
  await pressButton(page, 'New');
  await captureScreen(page, 'notes-new');
  await pressButton(page, /^Typed/);
  await captureScreen(page, 'notes-editor-empty');
  await pressButton(page, 'Details');
  await page.getByRole('textbox', { name: 'Passages' }).fill('John 22:1');
  await pressButton(page, 'Close');
  await captureScreen(page, 'notes-editor-unparsed-passage');
});

test('note editor', async ({ page }) => {
  await launchApp(page, { demo: '1' });
  await startTypedNote(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('Standing in grace');
  await pressButton(page, 'Details');
  await pressButton(page, 'Pastor Okafor');
  await captureScreen(page, 'notes-details');
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue writing');
  await page.keyboard.insertText(
    'Justified is a verdict already given. We stand in it; we do not climb to it. Rom 5:1-2\n\n- Peace is a fact before it is a feeling\n- The cross is the proof. See John 3:16',
  );
  await page.keyboard.press('End');
  await expect(page.getByText('John 3:16 · KJV')).toBeVisible();
  await captureScreen(page, 'notes-editor');
  await pressButton(page, 'Insert');
  await getBodyInput(page).blur();
  await captureScreen(page, 'notes-editor-links');
  await pressButton(page, 'Discard changes');
  await captureScreen(page, 'notes-discard');
  await pressButton(page, 'Keep writing');
  await pressButton(page, 'Save');
  await expect(page.getByText('Note saved')).toBeVisible();
  await captureScreen(page, 'notes-suggestions');
});

test('note editor beside the reader', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await launchApp(page);
  await startTypedNote(page);
  await page.keyboard.type('We stand in grace; we do not climb to it. Rom 5:1-2');
  await pressButton(page, 'Open');
  await captureScreen(page, 'notes-editor-reader');
});

test('failed draft write', async ({ page }) => {
  await launchApp(page);
  await startTypedNote(page);
  await page.evaluate(() => window.sheafDev.journalDatabase.execute('PRAGMA query_only = ON'));
  await page.keyboard.type('Grace is a change of owner.');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'notes-editor-failed');
});

test('note list, reading view and series', async ({ page }) => {
  await launchApp(page, { demo: '1' });
  await openTab(page, 'Notes');
  await captureScreen(page, 'notes-list');
  await page.getByRole('radio', { name: 'Midweek' }).click();
  await captureScreen(page, 'notes-folder');
  await pressButton(page, 'Rename folder');
  await page.getByRole('textbox', { name: 'Folder name' }).fill('sundays');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'notes-folder-name-error');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: 'All' }).click();
  await pressButton(page, /^Peace with God/);
  await captureScreen(page, 'notes-reading');
  await pressButton(page, 'More');
  await captureScreen(page, 'notes-menu');
  await pressButton(page, 'Move to another series');
  await captureScreen(page, 'notes-series-picker');
  await pressButton(page, 'Close');
  await pressButton(page, /^Grace in Romans/);
  await captureScreen(page, 'notes-series');
  await pressButton(page, 'Add notes');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'notes-series-add');
});

test('trash', async ({ page }) => {
  await launchApp(page);
  await saveTypedNote(page, {
    title: 'A very long title about the patience of the farmer who waits for rain',
    body: 'James 5:7',
  });
  await pressButton(page, 'More');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Trash/);
  await captureScreen(page, 'trash-list');
  await pressButton(page, 'Empty trash');
  await pressButton(page, 'Delete for good');
  await captureScreen(page, 'trash-empty');
});

test('all series', async ({ page }) => {
  await launchApp(page, { demo: '1' });
  // The list offers All series only beyond six.
  await page.evaluate(() =>
    window.sheafDev.journalDatabase.run(
      "INSERT INTO series (id, title, created_at) SELECT key, value, '2025-01-01T00:00:00.000Z' FROM json_each(?)",
      [JSON.stringify(['Advent', 'Easter', 'Jonah', 'The Beatitudes', 'Songs for the road up to Jerusalem'])],
    ),
  );
  await openTab(page, 'Notes');
  await pressButton(page, 'All series');
  await captureScreen(page, 'notes-series-list');
});
