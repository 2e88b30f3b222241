import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform, type TextInputProps } from 'react-native';

import { findPastedText } from '../../domain/duplicates/findPastedText';
import { continueBullet, findCaretAfterReturn, type TextState } from '../../domain/editor/textEdits';

type Selection = { start: number; end: number };

export interface BodyInput {
  /** True while the body is a focused input rather than text with links. */
  isTyping: boolean;
  /** As `isTyping`, but it outlasts a blur until the keyboard closes or another field takes the caret. */
  hasCaret: boolean;
  /** The text, and the caret's last position. It outlasts the input's focus. */
  state: TextState;
  inputProps: TextInputProps;
  /** Without `caretIndex` it restores the last selection. */
  startTyping(caretIndex?: number): void;
  releaseCaret(): void;
  applyEdit(edit: (state: TextState) => TextState): void;
  /** Replaces the selection. */
  pasteText(pastedText: string): void;
}

interface BodyInputOptions {
  text: string;
  isInitiallyTyping: boolean;
  onChangeText(text: string): void;
  onPaste?(paste: { pastedText: string; body: string }): void;
}

/** Tracks the caret of a multi-line input, continues bullets on Return, and applies toolbar edits. */
export function useBodyInput({
  text,
  isInitiallyTyping,
  onChangeText,
  onPaste,
}: BodyInputOptions): BodyInput {
  const [isTyping, setIsTyping] = useState(isInitiallyTyping);
  const [hasCaret, setHasCaret] = useState(isInitiallyTyping);
  const [selection, setSelection] = useState<Selection>({ start: text.length, end: text.length });
  // A selection prop that stays set makes the caret jump on Android, so it is set only to move the caret.
  const [isSelectionRequested, setIsSelectionRequested] = useState(true);
  const state = { text, caretIndex: Math.min(selection.end, text.length) };

  const handleKeyboardHide = useEffectEvent(() => {
    // Android's Back hides the keyboard without a blur. iOS blurs the input when the user closes the keyboard,
    // and also sends this event to a focused input, for example when a hardware keyboard connects.
    if (isTyping && Platform.OS === 'ios') return;
    setIsTyping(false);
    setHasCaret(false);
  });
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => handleKeyboardHide());
    return () => subscription.remove();
  }, []);

  function startTyping(caretIndex?: number): void {
    if (caretIndex !== undefined) setSelection({ start: caretIndex, end: caretIndex });
    setIsSelectionRequested(true);
    setIsTyping(true);
    setHasCaret(true);
  }

  function applyState(nextState: TextState): void {
    onChangeText(nextState.text);
    startTyping(nextState.caretIndex);
  }

  function changeText(nextText: string): void {
    const pastedText = findPastedText(text, nextText);
    const caretIndex = pastedText === null ? findCaretAfterReturn(state, nextText) : null;
    const nextState = caretIndex === null ? null : continueBullet({ text: nextText, caretIndex });
    if (nextState && nextState.text !== nextText) return applyState(nextState);
    setIsSelectionRequested(false);
    onChangeText(nextText);
    if (pastedText !== null) onPaste?.({ pastedText, body: nextText });
  }

  return {
    isTyping,
    hasCaret,
    state,
    startTyping,
    releaseCaret: () => setHasCaret(false),
    applyEdit: (edit) => applyState(edit(state)),
    pasteText(pastedText) {
      const textToCaret = text.slice(0, Math.min(selection.start, state.caretIndex)) + pastedText;
      const nextState = { text: textToCaret + text.slice(state.caretIndex), caretIndex: textToCaret.length };
      applyState(nextState);
      onPaste?.({ pastedText, body: nextState.text });
    },
    inputProps: {
      value: text,
      selection: isSelectionRequested ? selection : undefined,
      onChangeText: changeText,
      onSelectionChange: ({ nativeEvent }) => {
        setSelection(nativeEvent.selection);
        setIsSelectionRequested(false);
      },
      onBlur: () => setIsTyping(false),
    },
  };
}
