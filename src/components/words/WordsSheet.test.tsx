import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import { parseReferenceField } from '../../domain/references/parseReferenceField';
import type { BibleVersion } from '../../models/BibleVersion';

async function openWords(
  chapter: string,
  verses: number[],
  bibleVersion: BibleVersion = 'KJV',
): Promise<void> {
  await renderScreen(
    { name: 'Reader', params: { refs: parseReferenceField(chapter) } },
    { settings: { bibleVersion } },
  );
  for (const verse of verses) await pressControl(new RegExp(`^Verse ${verse}[,.]`));
  await pressControl('Words');
}

it('shows the script, pronunciation, definition and English gloss of the chosen word', async () => {
  await openWords('Romans 5', [3]);
  await pressControl('patience', 'radio');

  expect(await screen.findByText('ὑπομονή')).toBeOnTheScreen();
  expect(screen.getByText(/hypomonḗ · say “hoop-om-on-AY”/)).toBeOnTheScreen();
  expect(screen.getByText('Cheerful (or hopeful) endurance, constancy.')).toBeOnTheScreen();
  expect(await screen.findByText(/suffering with fortitude/)).toBeOnTheScreen();
});

it('reveals the tagged function words on request', async () => {
  await openWords('Genesis 1', [1]);
  await pressControl('Show 1 small word');
  await pressControl('and', 'radio');

  expect(await screen.findByText('H853')).toBeOnTheScreen();
});

it('moves between the selected verses', async () => {
  await openWords('Genesis 1', [1, 3]);
  await pressControl('Verse 3', 'radio');

  expect(await screen.findByText('Genesis 1:3 · Hebrew')).toBeOnTheScreen();
});

it('keeps the chosen word after a visit to its dictionary entry', async () => {
  await openWords('Romans 5', [3]);
  await pressControl('patience', 'radio');
  await pressControl(/^In English, patience/);
  await screen.findByRole('heading', { name: 'patience' });
  await pressControl('Back');

  expect(await screen.findByRole('radio', { name: 'patience', checked: true })).toBeOnTheScreen();
});

it('says that the words follow the KJV while reading WEB', async () => {
  await openWords('Genesis 1', [1], 'WEB');

  expect(await screen.findByText(/follow the KJV/)).toBeOnTheScreen();
});

it('shows an empty state for a verse without tags', async () => {
  await openWords('Luke 6:41', [41]);

  expect(await screen.findByText('No original words here')).toBeOnTheScreen();
});
