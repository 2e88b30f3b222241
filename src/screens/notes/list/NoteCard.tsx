import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HandwritingThumbnail } from '../../../components/handwriting/HandwritingThumbnail';
import { Row, Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { formatNoteCaption } from '../../../domain/notes/formatNoteCaption';
import { getNoteTitle } from '../../../domain/notes/getNoteTitle';
import { formatReferences } from '../../../domain/references/formatReferences';
import type { CalendarDate } from '../../../models/dates';
import type { NoteSummary } from '../../../models/Note';

const MAX_THEME_TAGS = 2;

interface NoteCardProps {
  note: NoteSummary;
  currentDate: CalendarDate;
  onPress(): void;
}

export function NoteCard({ note, currentDate, onPress }: NoteCardProps): ReactElement {
  const title = getNoteTitle(note);
  const passageLabel = formatReferences(note.passages);
  const hasPassageTag = passageLabel !== '' && passageLabel !== title;
  return (
    <Card onPress={onPress}>
      <Stack gap="none">
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {formatNoteCaption(note, currentDate)}
        </AppText>
      </Stack>
      {note.thumbnail && note.thumbnail.length > 0 && <HandwritingThumbnail thumbnail={note.thumbnail} />}
      {note.excerpt !== '' && (
        <AppText variant="excerpt" numberOfLines={2}>
          {note.excerpt}
        </AppText>
      )}
      {(note.hasDraft || hasPassageTag || note.themes.length > 0) && (
        <Row isWrapping>
          {note.hasDraft && <Tag label="Draft" icon="edit-2" tone="accent" />}
          {hasPassageTag && <Tag label={passageLabel} tone="primary" />}
          {note.themes.slice(0, MAX_THEME_TAGS).map((theme) => (
            <Tag key={theme} label={theme} />
          ))}
        </Row>
      )}
    </Card>
  );
}
