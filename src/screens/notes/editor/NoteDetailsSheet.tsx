import { useState, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { Sheet } from '../../../components/modals/Sheet';
import { Stack } from '../../../components/Stack';
import { ThemesField } from '../../../components/ThemesField';
import { formatReferences } from '../../../domain/references/formatReferences';
import { parseReferenceField } from '../../../domain/references/parseReferenceField';
import type { NoteEditor } from '../../../hooks/useNoteEditor';
import { useRecentNoteValues } from '../../../hooks/useNoteList';
import { FolderChips } from '../FolderChips';
import { SuggestingField } from './SuggestingField';

const PASSAGE_ERROR = 'That passage wasn’t found. Write it like Romans 5:1-11, or clear it.';

interface NoteDetailsSheetProps {
  editor: NoteEditor;
  /** The passage field's text while it does not parse. The parent keeps it, so that it outlasts the sheet. */
  unparsedPassages: string | null;
  onChangeUnparsedPassages(text: string | null): void;
  onClose(): void;
}

/** Each field changes the note as it is typed, so closing the sheet loses nothing. */
export function NoteDetailsSheet({
  editor,
  unparsedPassages,
  onChangeUnparsedPassages,
  onClose,
}: NoteDetailsSheetProps): ReactElement {
  const { content, updateContent } = editor;
  const recentValues = useRecentNoteValues().data;
  const [initialRefs] = useState(content.refs);
  const [isTypingPassages, setIsTypingPassages] = useState(false);

  function changePassages(text: string): void {
    const refs = parseReferenceField(text);
    const isValid = refs.length > 0 || text.trim() === '';
    setIsTypingPassages(true);
    onChangeUnparsedPassages(isValid ? null : text);
    // "John 22" is typed through "John 2", which must not stay as the passage.
    updateContent({ refs: isValid ? refs : initialRefs });
  }

  function submitDetails(): void {
    setIsTypingPassages(false);
    if (unparsedPassages === null) onClose();
  }

  return (
    <Sheet title="Details" subtitle="All of these are optional" isTall onClose={onClose}>
      <SuggestingField
        label="Speaker"
        placeholder="Who is speaking?"
        initialValue={content.speaker}
        suggestions={recentValues?.speakers ?? []}
        onChange={(speaker) => updateContent({ speaker })}
      />
      <SuggestingField
        label="Passages"
        placeholder="Romans 5:1-11"
        initialValue={unparsedPassages ?? formatReferences(content.refs)}
        suggestions={recentValues?.passages ?? []}
        error={unparsedPassages !== null && !isTypingPassages ? PASSAGE_ERROR : null}
        onChange={changePassages}
        onBlur={() => setIsTypingPassages(false)}
      />
      <SuggestingField
        label="Church"
        placeholder="Where are you?"
        initialValue={content.church}
        suggestions={recentValues?.churches ?? []}
        onChange={(church) => updateContent({ church })}
      />
      <ThemesField
        initialThemes={content.themes}
        suggestions={recentValues?.themes ?? []}
        onChange={(themes) => updateContent({ themes })}
      />
      <Stack gap="none">
        <AppText variant="captionMedium" color="textSecondary">
          Folder
        </AppText>
        <ChipRow isWrapping>
          <FolderChips
            noFolderLabel="No folder"
            selectedFolderId={content.folderId}
            onSelect={(folderId) => updateContent({ folderId })}
          />
        </ChipRow>
      </Stack>
      <Button label="Done" onPress={submitDetails} />
    </Sheet>
  );
}
