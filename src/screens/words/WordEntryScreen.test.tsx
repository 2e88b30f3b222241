import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import { FONT_FAMILIES } from '../../constants/typography';

it('draws Hebrew right to left with its vowel points', async () => {
  await renderScreen({ name: 'WordEntry', params: { strongId: 'H7225' } });

  expect(await screen.findByText('רֵאשִׁית'.normalize('NFC'))).toHaveStyle({
    fontFamily: FONT_FAMILIES.hebrew,
    writingDirection: 'rtl',
  });
});

it('opens the word that this one derives from', async () => {
  await renderScreen({ name: 'WordEntry', params: { strongId: 'G26' } });
  await pressControl(/^agapáō/);

  expect(await screen.findByText('“to love”')).toBeOnTheScreen();
});

it('lists every verse with the word in the KJV, whichever version is chosen', async () => {
  await renderScreen(
    { name: 'WordEntry', params: { strongId: 'H4292' } },
    { settings: { bibleVersion: 'WEB' } },
  );
  await pressControl('Every verse with this word');

  expect(await screen.findByRole('button', { name: /^Isaiah 14:23 · KJV, .*besom/ })).toBeOnTheScreen();
  expect(await screen.findByText(/1 verse in the KJV/)).toBeOnTheScreen();
});

it('offers the dictionary for an unknown number', async () => {
  await renderScreen({ name: 'WordEntry', params: { strongId: 'G99999' } });
  await pressControl('Open the dictionary');

  expect(await screen.findByLabelText('Search the dictionary')).toBeOnTheScreen();
});
