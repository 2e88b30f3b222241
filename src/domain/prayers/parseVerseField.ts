import type { VerseRef } from '../../models/VerseRef';
import { parseReferenceField } from '../references/parseReferenceField';

/** `ref` is null when `text` is blank or has an `error`. */
export function parseVerseField(text: string): { ref: VerseRef | null; error: string | null } {
  if (text.trim() === '') return { ref: null, error: null };
  const [ref, ...otherRefs] = parseReferenceField(text);
  if (!ref) return { ref: null, error: 'Try a book, chapter and verse, like James 1:5.' };
  if (otherRefs.length > 0)
    return { ref: null, error: 'Choose one passage. Others can go in the prayer itself.' };
  return { ref, error: null };
}
