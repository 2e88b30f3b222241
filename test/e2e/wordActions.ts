import type { Page } from '@playwright/test';

import { pressButton } from './launchApp';
import { getVerse, openPassage } from './readerActions';

/** From the Bible tab. `reference` is a single verse. */
export async function openWords(page: Page, reference: string): Promise<void> {
  await openPassage(page, reference);
  await getVerse(page, Number(reference.split(':')[1])).click();
  await pressButton(page, 'Words');
}

export async function searchDictionary(page: Page, query: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Search the dictionary' }).fill(query);
}
