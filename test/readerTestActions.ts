import { act, fireEvent, screen } from '@testing-library/react-native';

import type { VerseRef } from '../src/models/VerseRef';
import { renderScreen } from './renderScreen';

type Element = ReturnType<typeof screen.getByLabelText>;

export function findVerse(verse: number): Promise<Element> {
  return screen.findByLabelText(new RegExp(`^Verse ${verse}[,.]`));
}

export async function pressLabel(label: string | RegExp): Promise<void> {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(element));
}

export async function selectVerses(...verses: number[]): Promise<void> {
  for (const verse of verses) fireEvent.press(await findVerse(verse));
}

/** Opens the pushed reader at `ref` and waits for its text. */
export async function renderReader(
  ref: VerseRef,
  options?: Parameters<typeof renderScreen>[1],
): ReturnType<typeof renderScreen> {
  const result = await renderScreen({ name: 'Reader', params: { refs: [ref] } }, options);
  await findVerse(ref.verseStart);
  return result;
}
