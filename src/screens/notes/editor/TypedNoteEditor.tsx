import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { DraftGuard } from '../../../components/DraftGuard';
import { BodyField } from '../../../components/editor/BodyField';
import { useBodyInput } from '../../../components/editor/useBodyInput';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { createIncrementalParser } from '../../../domain/editor/createIncrementalParser';
import { findMatchAtCaret } from '../../../domain/editor/findMatchAtCaret';
import { insertQuotation, toggleBullet } from '../../../domain/editor/textEdits';
import { parseReferences } from '../../../domain/references/parseReferences';
import { useDuplicateCheck } from '../../../hooks/useDuplicateCheck';
import type { NoteEditor } from '../../../hooks/useNoteEditor';
import type { Passage } from '../../../models/BibleVerse';
import type { VerseRef } from '../../../models/VerseRef';
import { DuplicateWarning } from './DuplicateWarning';
import { EditorToolbar } from './EditorToolbar';
import { LessonField } from './LessonField';
import { NoteEditorHeader } from './NoteEditorHeader';
import { NoteHeading } from './NoteHeading';
import { PasteButton } from './PasteButton';
import { ReaderSplitView } from './ReaderSplitView';
import { useEditorReader } from './useEditorReader';
import { useInsertedPassage } from './useInsertedPassage';
import { VersePreview } from './VersePreview';

export function TypedNoteEditor({ editor }: { editor: NoteEditor }): ReactElement {
  const { content, updateContent } = editor;
  const lessonInputRef = useRef<TextInput>(null);
  const duplicateCheck = useDuplicateCheck(editor.noteId);
  const bodyInput = useBodyInput({
    text: content.body,
    isInitiallyTyping: editor.isNew && content.body === '',
    onChangeText: (body) => updateContent({ body }),
    onPaste: duplicateCheck.checkPaste,
  });
  const reader = useEditorReader(editor.noteId);
  const [parseBody] = useState(() => createIncrementalParser(parseReferences));
  const matches = parseBody(content.body);
  const caretMatch = bodyInput.hasCaret ? findMatchAtCaret(matches, bodyInput.state) : undefined;

  function openReader(refs: VerseRef[]): void {
    reader.openReader(refs, bodyInput.hasCaret ? bodyInput.startTyping : undefined);
  }

  function insertText(quotation: string): void {
    bodyInput.applyEdit((state) => insertQuotation(state, quotation));
  }

  function insertFromReader({ text, reference, version }: Passage): void {
    insertText(`${text} — ${reference} (${version})`);
  }

  useInsertedPassage(insertFromReader);

  const footer = (
    <>
      {caretMatch && (
        <VersePreview
          refs={caretMatch.refs}
          onInsert={({ text, version }) => insertText(`${text} (${version})`)}
          onOpen={() => openReader(caretMatch.refs)}
        />
      )}
      <EditorToolbar matches={matches} onOpenReference={openReader}>
        <IconButton
          icon="book-open"
          label="Open the Bible"
          onPress={() => openReader(matches.at(-1)?.refs ?? content.refs)}
        />
        <IconButton icon="list" label="Bullet" onPress={() => bodyInput.applyEdit(toggleBullet)} />
        <PasteButton onPaste={bodyInput.pasteText} />
        <IconButton
          icon="feather"
          label="Write what I’m taking away"
          onPress={() => lessonInputRef.current?.focus()}
        />
      </EditorToolbar>
    </>
  );

  return (
    <ReaderSplitView
      paneRefs={reader.paneRefs}
      onInsertPassage={insertFromReader}
      onClosePane={reader.closePane}
    >
      <Screen background="surface" header={<NoteEditorHeader editor={editor} />} footer={footer}>
        <DraftGuard autosave={editor.autosave} />
        <ScrollContent>
          <NoteHeading
            editor={editor}
            onFocusTitle={bodyInput.releaseCaret}
            onSubmitTitle={() => bodyInput.startTyping()}
          />
          <BodyField
            label="Note"
            placeholder="Write what you hear…"
            input={bodyInput}
            onOpenReference={reader.openReader}
          />
          <LessonField
            ref={lessonInputRef}
            value={content.lessonText}
            onFocus={bodyInput.releaseCaret}
            onChange={(lessonText) => updateContent({ lessonText })}
          />
        </ScrollContent>
        {duplicateCheck.duplicate && (
          <DuplicateWarning duplicate={duplicateCheck.duplicate} onClose={duplicateCheck.dismiss} />
        )}
      </Screen>
    </ReaderSplitView>
  );
}
