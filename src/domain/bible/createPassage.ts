import type { BibleVerse, Passage } from '../../models/BibleVerse';
import type { BibleVersion } from '../../models/BibleVersion';
import type { VerseRef } from '../../models/VerseRef';
import { formatReferences } from '../references/formatReferences';
import { joinCaption } from '../text/formatText';
import { joinVerses } from './joinVerses';

export function describeOmittedVerse(version: BibleVersion): string {
  return `This verse isn’t in the ${version}. Most Greek manuscripts don’t have it.`;
}

/** Keeps the text and its version in one value, so that no text can carry another version's label. */
export function createPassage(
  version: BibleVersion,
  refs: readonly VerseRef[],
  verses: readonly BibleVerse[],
): Passage {
  const reference = formatReferences(refs);
  return {
    ...joinVerses(verses),
    version,
    refs: [...refs],
    reference,
    label: joinCaption(reference, version),
  };
}

/** The text for Copy and Share. */
export function formatQuotation({ text, reference, version }: Passage): string {
  return `${text}\n— ${reference} (${version})`;
}
