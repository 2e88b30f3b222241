/** Longer than the word or two that a keyboard's autocorrection or prediction inserts at once. */
const MIN_PASTE_LENGTH = 20;

/** The text that one edit inserted, when it is long enough to count as a paste. React Native has no paste event. */
export function findPastedText(previousText: string, text: string): string | null {
  const maxSharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && previousText[prefixLength] === text[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previousText[previousText.length - 1 - suffixLength] === text[text.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  const insertedText = text.slice(prefixLength, text.length - suffixLength);
  return insertedText.length >= MIN_PASTE_LENGTH ? insertedText : null;
}
