import { expect, test } from '@playwright/test';

import { createLine, moveFingers, startHandwrittenNote } from '../e2e/handwritingSteps';
import { launchApp, pressButton } from '../e2e/launchApp';
import { captureScreen } from './captureScreen';
import { writeByHand } from './writeByHand';

test('handwriting', async ({ page }) => {
  await launchApp(page);
  await startHandwrittenNote(page);
  await captureScreen(page, 'handwriting-empty');

  await page.getByRole('textbox', { name: 'Title' }).fill('A very present help');
  await pressButton(page, 'Details');
  await page.getByRole('textbox', { name: 'Passages' }).fill('Psalm 46');
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await writeByHand(page, 'Be still', [70, 198]);
  await writeByHand(page, 'He leads', [470, 278]);

  await pressButton(page, 'Pen color and width');
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.getByRole('radio', { name: 'Bold' }).click();
  await captureScreen(page, 'handwriting-pen-options');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await moveFingers(page, createLine([60, 232], [380, 222]));

  await pressButton(page, 'Write what I’m taking away');
  await page.getByRole('textbox', { name: 'What I’m taking away' }).fill('Stillness is trust, not idleness.');
  await captureScreen(page, 'handwriting-lesson');
  await pressButton(page, 'Done');
  await captureScreen(page, 'handwriting-editor');

  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'A very present help' })).toBeVisible();
  await captureScreen(page, 'handwriting-reading');
  await pressButton(page, 'Share');
  await captureScreen(page, 'handwriting-share');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('handwriting-thumbnail')).toBeVisible();
  await captureScreen(page, 'handwriting-list');
});
