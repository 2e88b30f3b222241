import { expect, type Locator, type Page } from '@playwright/test';

import type { HighlightColor } from '../../src/models/Highlight';
import { pressButton } from './launchApp';

export function getVerse(page: Page, verse: number): Locator {
  return page.getByRole('button', { name: new RegExp(`^Verse ${verse}[,.]`) });
}

export async function openPassage(page: Page, reference: string): Promise<void> {
  await pressButton(page, /choose a passage/);
  const field = page.getByRole('textbox', { name: 'Book or reference' });
  await field.fill(reference);
  await field.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function highlightVerse(page: Page, verse: number, color: HighlightColor): Promise<void> {
  await getVerse(page, verse).click();
  await pressButton(page, `Highlight ${color}`);
  await expect(getVerse(page, verse)).toHaveAccessibleName(new RegExp(`highlighted ${color}\\.`));
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
