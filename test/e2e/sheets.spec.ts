import { expect, test, type Locator, type Page } from '@playwright/test';

import { launchApp, openTab, pressButton } from './launchApp';

async function openNewNoteSheet(page: Page): Promise<Locator> {
  await launchApp(page);
  await openTab(page, 'Notes');
  await pressButton(page, 'New');
  const heading = page.getByRole('dialog').getByRole('heading');
  // Hovering waits for the opening animation to end.
  await heading.hover();
  return heading;
}

// A phone's keyboard shrinks the sheet's container as a shorter window does.
test('a sheet moves up when its container becomes shorter than its content', async ({ page }) => {
  const heading = await openNewNoteSheet(page);
  await page.setViewportSize({ width: 390, height: 220 });
  await expect(heading).toBeInViewport({ ratio: 1 });
});

test('a downward drag closes a sheet', async ({ page }) => {
  await openNewNoteSheet(page);
  await page.mouse.down();
  await page.mouse.move(150, 840, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});
