import { useState, type ReactElement } from 'react';

import { createPassage, formatQuotation } from '../../domain/bible/createPassage';
import { createVerseRef, mergeVerses } from '../../domain/references/verseRefs';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { HighlightActions } from '../../hooks/useHighlights';
import { useBibleVersion } from '../../hooks/useScripture';
import { useShareText } from '../../hooks/useShareText';
import type { BibleVerse, Passage } from '../../models/BibleVerse';
import { HIGHLIGHT_COLORS, type VerseColors } from '../../models/Highlight';
import type { ChapterRef } from '../../models/VerseRef';
import { Sheet } from '../modals/Sheet';
import { Row } from '../Stack';
import { WordsSheet } from '../words/WordsSheet';
import { HighlightPalette } from './HighlightPalette';
import { VerseAction } from './VerseAction';

interface VerseSheetProps {
  chapterRef: ChapterRef;
  /** The selection, in order. */
  verses: BibleVerse[];
  colors: VerseColors;
  /** Owned by the caller, because a write outlives this sheet. */
  highlightActions: HighlightActions;
  onInsertPassage?(passage: Passage): void;
  onHeightChange(height: number): void;
  onClose(): void;
}

/** The actions on the selected verses. Each ends the selection, except Words. */
export function VerseSheet({
  chapterRef,
  verses,
  colors,
  highlightActions,
  onInsertPassage,
  onHeightChange,
  onClose,
}: VerseSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { copyText, shareText } = useShareText();
  const [isShowingWords, setIsShowingWords] = useState(false);
  const verseNumbers = verses.map(({ verse }) => verse);
  const passage = createPassage(useBibleVersion(), mergeVerses(chapterRef, verseNumbers), verses);
  const selectedColors = Object.fromEntries(verseNumbers.map((verse) => [verse, colors[verse] ?? null]));
  // A prayer has one ref, so it spans the gaps of the selection.
  const spanningRef = createVerseRef(chapterRef, Math.min(...verseNumbers), Math.max(...verseNumbers));
  const hasText = passage.text !== '';

  function runAndClose(action: () => void): void {
    onClose();
    action();
  }

  function openNote(): void {
    if (onInsertPassage) onInsertPassage(passage);
    else navigation.push('NoteEditor', { refs: passage.refs });
  }

  if (isShowingWords) return <WordsSheet refs={passage.refs} onClose={() => setIsShowingWords(false)} />;

  return (
    <Sheet title={passage.reference} isModal={false} onHeightChange={onHeightChange} onClose={onClose}>
      <HighlightPalette
        currentColor={HIGHLIGHT_COLORS.find((color) =>
          verseNumbers.every((verse) => colors[verse] === color),
        )}
        canClear={verseNumbers.some((verse) => colors[verse])}
        onSelect={(color) => runAndClose(() => highlightActions.applyColor(chapterRef, verseNumbers, color))}
        onClear={() => runAndClose(() => highlightActions.clearColors(chapterRef, selectedColors))}
      />
      <Row isWrapping gap="md">
        <VerseAction
          icon="heart"
          label="Pray"
          onPress={() => runAndClose(() => navigation.push('PrayerEditor', { ref: spanningRef }))}
        />
        <VerseAction icon="edit-3" label="Note" onPress={() => runAndClose(openNote)} />
        <VerseAction icon="type" label="Words" onPress={() => setIsShowingWords(true)} />
        <VerseAction
          icon="copy"
          label="Copy"
          isDisabled={!hasText}
          onPress={() => runAndClose(() => copyText(formatQuotation(passage), `Copied ${passage.label}`))}
        />
        <VerseAction
          icon="share"
          label="Share"
          isDisabled={!hasText}
          onPress={() => runAndClose(() => shareText(formatQuotation(passage)))}
        />
      </Row>
    </Sheet>
  );
}
