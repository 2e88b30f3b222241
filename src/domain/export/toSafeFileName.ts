/** At four UTF-8 bytes each, this stays under the 255-byte limit of a file name. */
const MAX_CODE_POINT_COUNT = 60;
const FALLBACK_NAME = 'Sheaf';

/** A file name that keeps the letters and digits of `title` and has no path separator, leading dot or URI syntax. */
export function toSafeFileName(title: string, extension: string): string {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’,-]*/gu) ?? [];
  const baseName = Array.from(words.join(' ')).slice(0, MAX_CODE_POINT_COUNT).join('').trim();
  return `${baseName || FALLBACK_NAME}.${extension}`;
}
