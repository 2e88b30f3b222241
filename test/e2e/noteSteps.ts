import { expect, type Locator, type Page } from '@playwright/test';

import { openTab, pressButton } from './launchApp';

export function getBodyInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Note', exact: true });
}

export async function startTypedNote(page: Page): Promise<void> {
  await openTab(page, 'Notes');
  await pressButton(page, 'New');
  await pressButton(page, /^Typed/);
  await expect(getBodyInput(page)).toBeFocused();
}

/** Ends on the saved note's reading view. */
export async function saveTypedNote(
  page: Page,
  { title, speaker, body }: { title: string; speaker?: string; body: string },
): Promise<void> {
  await startTypedNote(page);
  await getBodyInput(page).fill(body);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  if (speaker !== undefined) {
    await pressButton(page, 'Details');
    await page.getByRole('textbox', { name: 'Speaker' }).fill(speaker);
    await pressButton(page, 'Done');
  }
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}
