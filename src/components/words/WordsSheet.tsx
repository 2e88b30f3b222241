import { useState, type ReactElement } from 'react';

import { formatReferences } from '../../domain/references/formatReferences';
import { createVerseRef, getLastVerse } from '../../domain/references/verseRefs';
import { joinCaption } from '../../domain/text/formatText';
import { listWordChoices } from '../../domain/words/listWordChoices';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVerseWords } from '../../hooks/useLexicon';
import { useBibleVersion } from '../../hooks/useScripture';
import type { VerseRef } from '../../models/VerseRef';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { EmptyState } from '../EmptyState';
import { Sheet } from '../modals/Sheet';
import { Notice } from '../Notice';
import { QueryView } from '../QueryView';
import { WordExplorer } from './WordExplorer';

interface WordsSheetProps {
  /** The selected verses, all of one chapter. */
  refs: readonly VerseRef[];
  onClose(): void;
}

function splitIntoVerses(ref: VerseRef): VerseRef[] {
  return Array.from({ length: getLastVerse(ref) - ref.verseStart + 1 }, (_, index) =>
    createVerseRef(ref, ref.verseStart + index),
  );
}

/** The Greek or Hebrew behind the selected verses, one verse at a time. */
export function WordsSheet({ refs, onClose }: WordsSheetProps): ReactElement | null {
  const verseRefs = refs.flatMap(splitIntoVerses);
  const [verseIndex, setVerseIndex] = useState(0);
  const verseRef = verseRefs[verseIndex] ?? verseRefs[0];
  if (!verseRef) return null;
  return (
    <VerseWordsSheet verseRef={verseRef} onClose={onClose}>
      {verseRefs.length > 1 && (
        <ChipRow>
          {verseRefs.map((ref, index) => (
            <Chip
              key={ref.verseStart}
              role="radio"
              label={`Verse ${ref.verseStart}`}
              isSelected={ref === verseRef}
              onPress={() => setVerseIndex(index)}
            />
          ))}
        </ChipRow>
      )}
    </VerseWordsSheet>
  );
}

interface VerseWordsSheetProps {
  verseRef: VerseRef;
  onClose(): void;
  children: ReactElement | false;
}

function VerseWordsSheet({ verseRef, onClose, children }: VerseWordsSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const bibleVersion = useBibleVersion();
  const wordsQuery = useVerseWords(verseRef);
  // Held above the sheet, whose content unmounts while another screen has focus.
  const [selectedId, setSelectedId] = useState<string>();
  const choices = listWordChoices(wordsQuery.data?.words ?? []);
  const selectedChoice =
    choices.find((choice) => choice.id === selectedId) ??
    choices.find((choice) => !choice.isMinor) ??
    choices[0];

  return (
    <Sheet
      isTall
      title="Words"
      subtitle={joinCaption(formatReferences([verseRef]), selectedChoice?.entry.language)}
      onClose={onClose}
    >
      {children}
      {bibleVersion !== 'KJV' && <Notice message="These words follow the KJV." />}
      <QueryView query={wordsQuery} layout="inline">
        {(verseWords) =>
          selectedChoice ? (
            <WordExplorer {...{ verseRef, verseWords, choices, selectedChoice }} onSelect={setSelectedId} />
          ) : (
            <EmptyState
              icon="type"
              title="No original words here"
              message="This verse hasn’t been matched to its Greek or Hebrew. You can still look up its English words."
            />
          )
        }
      </QueryView>
      <Button
        variant="link"
        icon="book"
        label="Open the dictionary"
        onPress={() => navigation.push('Dictionary')}
      />
    </Sheet>
  );
}
