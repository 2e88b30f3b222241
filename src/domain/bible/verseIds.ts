import type { ChapterRef } from '../../models/VerseRef';

/** An integer in canonical order: John 3:16 is 43003016. */
export function toVerseId({ book, chapter }: ChapterRef, verse: number): number {
  return book * 1_000_000 + chapter * 1_000 + verse;
}

export function parseVerseId(verseId: number): ChapterRef & { verse: number } {
  return {
    book: Math.floor(verseId / 1_000_000),
    chapter: Math.floor(verseId / 1_000) % 1_000,
    verse: verseId % 1_000,
  };
}
