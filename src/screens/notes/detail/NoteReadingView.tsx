import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { BodyText } from '../../../components/BodyText';
import { ChipRow } from '../../../components/ChipRow';
import { LessonCard } from '../../../components/LessonCard';
import { LinkedText } from '../../../components/LinkedText';
import { Notice } from '../../../components/Notice';
import { ScrollContent } from '../../../components/ScrollContent';
import { Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { LESSON_LABEL } from '../../../constants/labels';
import { formatNoteCaption } from '../../../domain/notes/formatNoteCaption';
import { getNoteTitle } from '../../../domain/notes/getNoteTitle';
import { formatReferences } from '../../../domain/references/formatReferences';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useFolder } from '../../../hooks/useFolders';
import { useHasDraft } from '../../../hooks/useNote';
import { useOpenReader } from '../../../hooks/useOpenReader';
import type { Note } from '../../../models/Note';
import { HandwrittenPageList } from './HandwrittenPageList';
import { SeriesLink } from './SeriesLink';

export function NoteReadingView({ note, onEdit }: { note: Note; onEdit(): void }): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const openReader = useOpenReader(note.id);
  const folder = useFolder(note.folderId);
  const hasDraft = useHasDraft(note.id);

  const header = (
    <Stack>
      {hasDraft && (
        <Notice
          tone="accent"
          icon="edit-2"
          message="This note has a draft with newer changes."
          actions={[{ label: 'Continue editing', onPress: onEdit }]}
        />
      )}
      <Stack gap="none">
        <AppText role="heading" variant="title" selectable>
          {getNoteTitle(note)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatNoteCaption(note, currentDate)}
        </AppText>
        <ChipRow isWrapping>
          {note.passages.length > 0 && (
            <Tag
              label={formatReferences(note.passages)}
              tone="primary"
              onPress={() => openReader(note.passages)}
            />
          )}
          {note.themes.map((theme) => (
            <Tag key={theme} label={theme} onPress={() => navigation.navigate('JournalSearch', { theme })} />
          ))}
          {folder && <Tag label={folder.name} icon="folder" />}
        </ChipRow>
      </Stack>
    </Stack>
  );
  const footer = (
    <Stack>
      {note.lessonText !== '' && (
        <LessonCard label={LESSON_LABEL}>
          <LinkedText variant="lesson" text={note.lessonText} selectable onOpenReference={openReader} />
        </LessonCard>
      )}
      {note.seriesId !== null && <SeriesLink seriesId={note.seriesId} noteId={note.id} />}
    </Stack>
  );

  if (note.kind === 'handwritten')
    return <HandwrittenPageList noteId={note.id} header={header} footer={footer} />;
  return (
    <ScrollContent>
      {header}
      {note.body.trim() !== '' && <BodyText body={note.body.trimEnd()} onOpenReference={openReader} />}
      {footer}
    </ScrollContent>
  );
}
