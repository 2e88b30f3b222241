import { fireEvent, screen } from '@testing-library/react-native';

/** Replaces the body of the open note, and leaves the caret at `caretIndex`. */
export async function typeNoteBody(text: string, caretIndex = text.length): Promise<void> {
  const input = await screen.findByLabelText('Note');
  fireEvent.changeText(input, text);
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: caretIndex, end: caretIndex } } });
}
