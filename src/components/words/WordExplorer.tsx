import { useState, type ReactElement } from 'react';

import { formatCount } from '../../domain/text/formatText';
import type { WordChoice } from '../../domain/words/listWordChoices';
import { markTaggedPhrases } from '../../domain/words/markTaggedPhrases';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { VerseWords } from '../../hooks/useLexicon';
import type { VerseRef } from '../../models/VerseRef';
import { VerseText } from '../bible/VerseText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { OccurrencesButton } from './OccurrencesButton';
import { WordCard } from './WordCard';

interface WordExplorerProps {
  verseRef: VerseRef;
  verseWords: VerseWords;
  choices: WordChoice[];
  selectedChoice: WordChoice;
  onSelect(choiceId: string): void;
}

/** A verse with one of its words marked, a chip per word, and the marked word's entry. */
export function WordExplorer({
  verseRef,
  verseWords,
  choices,
  selectedChoice,
  onSelect,
}: WordExplorerProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(selectedChoice.isMinor);
  const visibleChoices = choices.filter(
    (choice) => isExpanded || !choice.isMinor || choice === selectedChoice,
  );
  const hiddenCount = choices.length - visibleChoices.length;
  const phrases = verseWords.words.map(({ phrase, entry }) => ({ phrase, strongId: entry.strongId }));
  const { entry } = selectedChoice;

  return (
    <>
      <VerseText content={markTaggedPhrases(verseWords.kjvVerse, phrases, entry.strongId)} />
      <ChipRow isWrapping>
        {visibleChoices.map((choice) => (
          <Chip
            key={choice.id}
            role="radio"
            label={choice.label}
            isSelected={choice === selectedChoice}
            onPress={() => onSelect(choice.id)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            size="small"
            icon="plus"
            label={formatCount(hiddenCount, 'small word')}
            accessibilityLabel={`Show ${formatCount(hiddenCount, 'small word')}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipRow>
      <WordCard entry={entry} englishWord={selectedChoice.label} verseRef={verseRef} style={styles.card} />
      <OccurrencesButton strongId={entry.strongId} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({ card: { backgroundColor: colors.background } }));
