import type { ImportCandidate, Outline } from '../../models/Outline';
import { splitWords } from '../text/normalizeText';

type NoteIdentity = Pick<Outline, 'title' | 'date'>;

function toIdentityKey({ title, date }: NoteIdentity): string {
  return `${date} ${splitWords(title).join(' ') || title}`;
}

/** Compares titles and dates, so that an imported note that was edited since still counts as existing. */
export function flagRepeats(
  outlines: readonly Outline[],
  existingNotes: readonly NoteIdentity[],
): ImportCandidate[] {
  const sources = new Map<string, ImportCandidate['repeats']>(
    existingNotes.map((note) => [toIdentityKey(note), 'journal']),
  );
  return outlines.map((outline) => {
    const key = toIdentityKey(outline);
    const repeats = sources.get(key) ?? null;
    sources.set(key, repeats ?? 'file');
    return { outline, repeats };
  });
}
