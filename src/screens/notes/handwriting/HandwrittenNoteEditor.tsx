import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DraftGuard } from '../../../components/DraftGuard';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { CONTENT_COLUMN, SPACING } from '../../../constants/dimensions';
import { appendNewRefs } from '../../../domain/references/verseRefs';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { NoteEditor } from '../../../hooks/useNoteEditor';
import { useServices } from '../../../hooks/useServices';
import type { Passage } from '../../../models/BibleVerse';
import { createDrawingStore } from '../../../stores/createDrawingStore';
import { showSnackbar } from '../../../stores/snackbarStore';
import { NoteEditorHeader } from '../editor/NoteEditorHeader';
import { NoteHeading } from '../editor/NoteHeading';
import { ReaderSplitView } from '../editor/ReaderSplitView';
import { useEditorReader } from '../editor/useEditorReader';
import { useInsertedPassage } from '../editor/useInsertedPassage';
import { HandwritingCanvas } from './HandwritingCanvas';
import { LessonSheet } from './LessonSheet';

export function HandwrittenNoteEditor({ editor }: { editor: NoteEditor }): ReactElement {
  const { content, updateContent } = editor;
  const navigation = useAppNavigation();
  const { randomSource } = useServices();
  const bottomInset = useBottomInset();
  const reader = useEditorReader(editor.noteId);
  const [isLessonOpen, setIsLessonOpen] = useState(false);
  const [store] = useState(() =>
    createDrawingStore({
      strokes: editor.strokes,
      createId: () => randomSource.createId(),
      onChange: editor.updateStrokes,
    }),
  );

  // iOS would take a stroke from left to right for the swipe that goes back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function addPassage({ refs, reference }: Passage): void {
    updateContent({ refs: appendNewRefs(content.refs, refs) });
    showSnackbar({ message: `${reference} added to the passages` });
  }

  useInsertedPassage(addPassage);

  const titleActions = (
    <>
      <IconButton icon="book-open" label="Open the Bible" onPress={() => reader.openReader(content.refs)} />
      <IconButton
        icon="feather"
        label="Write what I’m taking away"
        color={content.lessonText.trim() ? 'accent' : 'textSecondary'}
        background={content.lessonText.trim() ? 'accentContainer' : undefined}
        onPress={() => setIsLessonOpen(true)}
      />
    </>
  );

  return (
    <ReaderSplitView paneRefs={reader.paneRefs} onInsertPassage={addPassage} onClosePane={reader.closePane}>
      <Screen background="surface" header={<NoteEditorHeader editor={editor} />}>
        <DraftGuard autosave={editor.autosave} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.heading}
          contentContainerStyle={styles.headingContent}
        >
          <NoteHeading editor={editor} titleActions={titleActions} />
        </ScrollView>
        <HandwritingCanvas store={store} />
        <View style={{ height: bottomInset }} />
        {isLessonOpen && (
          <LessonSheet
            initialValue={content.lessonText}
            onChange={(lessonText) => updateContent({ lessonText })}
            onClose={() => setIsLessonOpen(false)}
          />
        )}
      </Screen>
    </ReaderSplitView>
  );
}

const styles = StyleSheet.create({
  // A long title or large text scrolls here and leaves the rest to the page.
  heading: { flexGrow: 0, maxHeight: '30%' },
  headingContent: {
    ...CONTENT_COLUMN,
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
});
