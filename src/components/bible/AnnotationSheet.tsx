import type { ReactElement } from 'react';

import { formatRecentDate } from '../../domain/dates/formatDates';
import { formatChapter, formatReferences } from '../../domain/references/formatReferences';
import { createVerseRef } from '../../domain/references/verseRefs';
import { joinCaption } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAnnotationList } from '../../hooks/useChapterAnnotations';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import type { ChapterAnnotation } from '../../models/ChapterAnnotation';
import type { ChapterRef } from '../../models/VerseRef';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../modals/Sheet';
import { QueryView } from '../QueryView';

interface AnnotationSheetProps {
  chapterRef: ChapterRef;
  /** Null for the whole chapter. */
  verse: number | null;
  onClose(): void;
}

/** The user's notes and prayers on a chapter or a verse. */
export function AnnotationSheet({ chapterRef, verse, onClose }: AnnotationSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const query = useAnnotationList(chapterRef, verse);
  const reference =
    verse === null ? formatChapter(chapterRef) : formatReferences([createVerseRef(chapterRef, verse)]);

  function openAnnotation({ kind, id }: ChapterAnnotation): void {
    onClose();
    if (kind === 'note') navigation.push('NoteDetail', { noteId: id });
    else navigation.push('PrayerDetail', { prayerId: id });
  }

  return (
    <Sheet title="Your notes and prayers" subtitle={reference} onClose={onClose}>
      <QueryView query={query} layout="inline">
        {(annotations) =>
          annotations.length === 0 ? (
            <AppText color="textSecondary">
              Nothing here yet. Tap a verse to write a note or a prayer.
            </AppText>
          ) : (
            <ListGroup>
              {annotations.map((annotation) => (
                <ListRow
                  key={annotation.id}
                  icon={annotation.kind === 'note' ? 'edit-3' : 'heart'}
                  title={annotation.title || annotation.excerpt || `Untitled ${annotation.kind}`}
                  subtitle={joinCaption(
                    annotation.kind === 'note' ? 'Note' : 'Prayer',
                    formatReferences(annotation.refs, 'short'),
                    formatRecentDate(annotation.date, currentDate),
                  )}
                  onPress={() => openAnnotation(annotation)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label="Show earlier ones"
          variant="tonal"
          isLoading={query.isFetching}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
