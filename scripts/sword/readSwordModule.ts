import { execFileSync } from 'node:child_process';

export interface SwordEntry {
  key: string;
  content: string;
}

export interface SwordVerse {
  book: number;
  chapter: number;
  /** 0 holds the markup that precedes verse 1. */
  verse: number;
  osis: string;
}

const MAX_EXPORT_BYTES = 256 * 1024 * 1024;

/** Exports an installed SWORD module with `mod2imp`. */
export function readSwordModule(moduleName: string): SwordEntry[] {
  const exportText = execFileSync('mod2imp', [moduleName], { encoding: 'utf8', maxBuffer: MAX_EXPORT_BYTES });
  return exportText
    .split(/^\$\$\$/m)
    .slice(1)
    .map((block) => {
      const keyEndIndex = block.indexOf('\n');
      return { key: block.slice(0, keyEndIndex), content: block.slice(keyEndIndex + 1).trim() };
    });
}

/** The verses of the 66 books, in order, without the Apocrypha and the chapter 0 introductions. */
export function readSwordBible(moduleName: string): SwordVerse[] {
  const verses: SwordVerse[] = [];
  let book = 0;
  let previousBookName = '';
  let isApocrypha = false;

  for (const { key, content } of readSwordModule(moduleName)) {
    const [, bookName, chapter, verse] = /^(.+) (\d+):(\d+)$/.exec(key) ?? [];
    if (bookName === undefined) continue;
    if (bookName !== previousBookName) {
      isApocrypha = bookName !== 'Matthew' && (isApocrypha || previousBookName === 'Malachi');
      if (!isApocrypha) book += 1;
      previousBookName = bookName;
    }
    if (isApocrypha || chapter === '0') continue;
    verses.push({ book, chapter: Number(chapter), verse: Number(verse), osis: content });
  }
  if (book !== 66) throw new Error(`Module ${moduleName} has ${book} canonical books: expected 66`);
  return verses;
}
