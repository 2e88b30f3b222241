import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/createTestDatabase';
import { createTestServices } from '../../../test/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';

async function searchDictionary(query: string): Promise<void> {
  await renderScreen({ name: 'Dictionary' });
  fireEvent.changeText(await screen.findByLabelText('Search the dictionary'), query);
}

describe('search', () => {
  it('suggests words before anything is typed', async () => {
    await renderScreen({ name: 'Dictionary' });

    expect(await screen.findByRole('button', { name: /^conversation: Conduct/ })).toBeOnTheScreen();
  });

  it('says under which headword an archaic form is', async () => {
    await searchDictionary('worketh');

    expect(await screen.findByText('You’ll find “worketh” under “work”.')).toBeOnTheScreen();
  });

  it('opens the entry of an inflected form', async () => {
    await searchDictionary('besoms');
    await pressControl(/^besom: /);

    expect(await screen.findByRole('heading', { name: 'besom' })).toBeOnTheScreen();
  });

  it('shows an empty state for a word that the KJV lacks', async () => {
    await searchDictionary('telephone');

    expect(await screen.findByText('No entry for that')).toBeOnTheScreen();
  });

  it('offers a retry when the database cannot be read', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await renderScreen(
      { name: 'Dictionary' },
      { services: createTestServices({ lexiconDatabase: createTestDatabase() }) },
    );

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    warn.mockRestore();
  });
});

describe('an entry', () => {
  it('opens a cited verse in the reader', async () => {
    await renderScreen({ name: 'DictionaryEntry', params: { headword: 'besom' } });
    await pressControl('Isaiah 14:23');

    expect(await screen.findByRole('button', { name: /^Isaiah 14, choose a passage/ })).toBeOnTheScreen();
  });

  it('shows the outline of a name', async () => {
    await renderScreen({ name: 'DictionaryEntry', params: { headword: 'Pilate' } });

    expect(await screen.findByText('Tries Jesus and orders his crucifixion')).toBeOnTheScreen();
  });

  it('reveals the remaining references of a long line', async () => {
    await renderScreen({ name: 'DictionaryEntry', params: { headword: 'patience' } });
    const moreButton = await screen.findByRole('button', { name: /^\d+ more$/ });
    expect(screen.queryByRole('button', { name: 'Romans 12:12' })).not.toBeOnTheScreen();
    fireEvent.press(moreButton);

    expect(await screen.findByRole('button', { name: 'Romans 12:12' })).toBeOnTheScreen();
  });

  it('opens an original word', async () => {
    await renderScreen({ name: 'DictionaryEntry', params: { headword: 'charity' } });
    await pressControl(/^agápē/);

    expect(await screen.findByText('ἀγάπη')).toBeOnTheScreen();
  });
});
