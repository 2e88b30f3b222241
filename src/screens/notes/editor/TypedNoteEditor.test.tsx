import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { saveTestNote } from '../../../../test/factories/saveTestNote';
import { pressControl } from '../../../../test/pressControl';
import { pressLabel, selectVerses } from '../../../../test/readerTestActions';
import { renderScreen } from '../../../../test/renderScreen';
import { typeNoteBody } from '../../../../test/typeNoteBody';

const EDITOR = { name: 'NoteEditor', params: { noteId: 'note' } } as const;

async function hideKeyboard() {
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
}

/** A component that renders gives its children new props objects. */
function listTabProps(): unknown[] {
  const [tabs] = screen.root.findAll(
    (element) => element.props.route?.name === 'Tabs' && !element.props.children,
  );
  return (tabs?.findAll(() => true) ?? []).slice(1).map((element) => element.props);
}

test('continues a bullet on Return without a key event', async () => {
  await renderScreen(EDITOR);
  await typeNoteBody('- Grace\nAmen', 7);
  fireEvent.changeText(screen.getByLabelText('Note'), '- Grace\n\nAmen');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('- Grace\n- \nAmen');
  expect(screen.getByLabelText('Note')).toHaveProp('selection', { start: 10, end: 10 });
});

test('ends typing on a keyboard hide without a blur on Android only', async () => {
  await renderScreen(EDITOR);
  await typeNoteBody('Grace');
  await hideKeyboard();
  expect(screen.queryAllByLabelText('Note')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});

test('removes the verse preview after a blur and a keyboard hide', async () => {
  await renderScreen(EDITOR);
  await typeNoteBody('John 11:35');
  await screen.findByText('John 11:35 · KJV');
  fireEvent(screen.getByLabelText('Note'), 'blur');
  await hideKeyboard();
  expect(screen.queryByText('John 11:35 · KJV')).toBeNull();
});

test('restores the caret on Back from the reader', async () => {
  await renderScreen(EDITOR);
  await typeNoteBody('John 11:35 is short', 13);
  await pressControl('Open John 11:35');
  await pressControl('Back');
  expect(await screen.findByLabelText('Note')).toHaveProp('selection', { start: 13, end: 13 });
});

test('puts the caret after a cached verse that the reader inserts', async () => {
  await renderScreen(EDITOR);
  await typeNoteBody('John 11:35');
  await screen.findByText('John 11:35 · KJV');
  await pressControl('Open');
  await selectVerses(35);
  await pressLabel(/^(Note|Insert|Add to note)$/);
  const expectedText = 'John 11:35\n> Jesus wept. — John 11:35 (KJV)\n';
  await waitFor(() => expect(screen.getByLabelText('Note')).toHaveDisplayValue(expectedText));
  const { length } = expectedText;
  expect(screen.getByLabelText('Note')).toHaveProp('selection', { start: length, end: length });
});

test('renders nothing in the tabs beneath for a keystroke and its autosave', async () => {
  await renderScreen(EDITOR, { seed: (context) => saveTestNote(context, { title: 'Listed' }) });
  await screen.findByText('Listed', { includeHiddenElements: true });
  await typeNoteBody('G');
  await screen.findByText('Draft saved');
  const previousProps = listTabProps();

  await typeNoteBody('Gr');
  await screen.findByText('Draft saved');

  expect(previousProps.length).toBeGreaterThan(100);
  expect(listTabProps().findIndex((props, index) => props !== previousProps[index])).toBe(-1);
});
