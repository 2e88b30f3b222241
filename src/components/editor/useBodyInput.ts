import { useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';

import { findPastedText } from '../../domain/duplicates/findPastedText';
import { continueBullet, type TextState } from '../../domain/editor/textEdits';

type Selection = { start: number; end: number };

export interface BodyInput {
  /** True while the body is a focused input rather than text with links. */
  isTyping: boolean;
  /** As `isTyping`, but it outlasts a blur until the keyboard closes or another field takes the caret. */
  hasCaret: boolean;
  /** The text, and the caret's last position. It outlasts the input's focus. */
  state: TextState;
  inputProps: TextInputProps;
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
  const [requestedSelection, setRequestedSelection] = useState<Selection | undefined>(selection);
  // Counted from the end, so that an autocorrection that Return triggers does not shift it.
  const lengthAfterReturn = useRef<number | null>(null);
  const state = { text, caretIndex: Math.min(selection.end, text.length) };

  // Android's Back hides the keyboard without blurring the input.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      setIsTyping(false);
      setHasCaret(false);
    });
    return () => subscription.remove();
  }, []);

  function startTyping(caretIndex = state.caretIndex): void {
    const caret = { start: caretIndex, end: caretIndex };
    setSelection(caret);
    setRequestedSelection(caret);
    setIsTyping(true);
    setHasCaret(true);
  }

  function applyState(nextState: TextState): void {
    onChangeText(nextState.text);
    startTyping(nextState.caretIndex);
  }

  function changeText(nextText: string): void {
    const typedState = { text: nextText, caretIndex: nextText.length - (lengthAfterReturn.current ?? 0) };
    const nextState = lengthAfterReturn.current === null ? typedState : continueBullet(typedState);
    lengthAfterReturn.current = null;
    if (nextState !== typedState) return applyState(nextState);
    setRequestedSelection(undefined);
    onChangeText(nextText);
    const pastedText = findPastedText(text, nextText);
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
      selection: requestedSelection,
      onChangeText: changeText,
      onKeyPress: ({ nativeEvent }) => {
        lengthAfterReturn.current = nativeEvent.key === 'Enter' ? text.length - state.caretIndex : null;
      },
      onSelectionChange: ({ nativeEvent }) => {
        setSelection(nativeEvent.selection);
        setRequestedSelection(undefined);
      },
      onBlur: () => setIsTyping(false),
    },
  };
}
