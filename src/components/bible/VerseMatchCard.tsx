import type { ReactElement } from 'react';

import { findQueryMatches } from '../../domain/bible/findQueryMatches';
import type { QueryClause } from '../../domain/bible/parseBibleQuery';
import { formatReferences } from '../../domain/references/formatReferences';
import { createVerseRef } from '../../domain/references/verseRefs';
import { joinCaption } from '../../domain/text/formatText';
import type { VerseMatch } from '../../models/BibleVerse';
import type { VerseRef } from '../../models/VerseRef';
import { VerseResultCard } from './VerseResultCard';

interface VerseMatchCardProps {
  result: VerseMatch;
  clauses: QueryClause[];
  onOpen(refs: VerseRef[]): void;
}

/** Marks the matches as it renders, so that a search tokenises only the visible results. */
export function VerseMatchCard({ result, clauses, onOpen }: VerseMatchCardProps): ReactElement {
  const refs = [createVerseRef(result, result.verse)];
  return (
    <VerseResultCard
      label={joinCaption(formatReferences(refs), result.version)}
      content={{ ...result, spans: [...result.spans, ...findQueryMatches(result, clauses)] }}
      onPress={() => onOpen(refs)}
    />
  );
}
