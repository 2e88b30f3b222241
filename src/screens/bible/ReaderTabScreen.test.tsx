import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findVerse, pressLabel } from '../../../test/readerTestActions';
import { renderScreen } from '../../../test/renderScreen';
import { THEME_COLORS } from '../../constants/colors';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../constants/typography';

async function openTypedReference(reference: string): Promise<void> {
  await pressLabel(/choose a passage/);
  const field = await screen.findByLabelText('Book or reference');
  fireEvent.changeText(field, reference);
  await act(async () => fireEvent(field, 'submitEditing'));
}

async function swipeBy(translationX: number): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('chapter-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

let services: Awaited<ReturnType<typeof renderScreen>>['services'];

beforeEach(async () => {
  ({ services } = await renderScreen('Bible'));
  await findVerse(1);
});

describe('navigation', () => {
  test('opens at Genesis 1, without a previous chapter', async () => {
    expect(await findVerse(1)).toHaveTextContent(/In the beginning God created/);
    expect(screen.queryByLabelText(/^Previous/)).toBeNull();
  });

  test('opens a chapter from the grids', async () => {
    await pressLabel(/choose a passage/);
    await pressLabel('New Testament');
    await pressLabel('John');
    await pressLabel('Chapter 11');
    expect(await screen.findByText(/Jesus wept/)).toBeOnTheScreen();
  });

  test('a one-chapter book opens without the chapter grid', async () => {
    await pressLabel(/choose a passage/);
    await pressLabel('Obadiah');
    expect(await screen.findByText(/The vision of Obadiah/)).toBeOnTheScreen();
  });

  test('an out-of-range typed reference keeps the picker open with an explanation', async () => {
    await openTypedReference('John 22');
    expect(await screen.findByText(/No passage matches that/)).toBeOnTheScreen();
  });

  test('the next button crosses into the next book', async () => {
    await openTypedReference('Malachi 4');
    await pressLabel('Next: Matthew 1');
    expect(await screen.findByText(/The book of the generation/)).toBeOnTheScreen();
  });

  test('a swipe to the left opens the next chapter', async () => {
    await swipeBy(-150);
    expect(await screen.findByText('Chapter 2')).toBeOnTheScreen();
  });

  test('a short swipe keeps the chapter', async () => {
    await swipeBy(-30);
    expect(screen.getByText('Chapter 1')).toBeOnTheScreen();
  });

  test('reopens a recent passage from the picker', async () => {
    await openTypedReference('Ruth 2');
    await openTypedReference('Jude');
    await pressLabel(/choose a passage/);
    await pressLabel('Recent: Ruth 2');
    expect(await screen.findByLabelText('Ruth 2, choose a passage')).toBeOnTheScreen();
  });

  test('restores the position after a relaunch', async () => {
    await pressLabel('Next: Genesis 2');
    await screen.findByText(/Thus the heavens and the earth were finished/);
    await renderScreen('Bible', { services });
    expect(await screen.findByText(/Thus the heavens and the earth were finished/)).toBeOnTheScreen();
  });
});

describe('typography', () => {
  test('shows a Psalm title, supplied words in italics and LORD in small capitals', async () => {
    await openTypedReference('Psalm 23');
    expect(await screen.findByText('A Psalm of David.')).toBeOnTheScreen();
    expect(screen.getByText('is')).toHaveStyle({ fontFamily: FONT_FAMILIES.serifItalic });
    expect(screen.getAllByText('ORD')[0]).toHaveStyle({ fontSize: TEXT_VARIANTS.scripture.fontSize * 0.8 });
  });

  test('applies a larger text size while the options are open', async () => {
    await pressLabel('Text options');
    await pressLabel('Larger text');
    await waitFor(() =>
      expect(screen.getByText(/In the beginning/, { includeHiddenElements: true })).toHaveStyle({
        fontSize: TEXT_VARIANTS.scripture.fontSize * 1.1,
      }),
    );
  });

  test('prints the words of Jesus in red when the option is on', async () => {
    await openTypedReference('John 14');
    await pressLabel('Text options');
    fireEvent(await screen.findByLabelText('Words of Jesus in red'), 'valueChange', true);
    await pressLabel('Close');
    await waitFor(() =>
      expect(screen.getByText(/^Let not your heart be troubled/)).toHaveStyle({
        color: THEME_COLORS.light.wordsOfJesus,
      }),
    );
  });
});
