export const MAX_OUTLINE_COUNT = 200;
export const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE =
  'This file is larger than 5 MB. Split it into smaller files and import each one.';

export const OUTLINE_EXAMPLE = `{
  "title": "The lost sheep",
  "date": "2026-03-08",
  "speaker": "Pastor Lee",
  "passages": ["Luke 15:1-7"],
  "themes": ["Mercy", "Joy"],
  "points": [
    "The shepherd goes looking",
    "He carries it home"
  ]
}`;

const OUTLINE_FIELDS = ['title', 'date', 'speaker', 'passages', 'themes', 'points'] as const;

export type OutlineField = (typeof OUTLINE_FIELDS)[number];

/** A defect at a character offset. `message` is shown to the user after the note and field that hold the offset. */
export interface OutlineIssue {
  offset: number;
  message: string;
}

export function findOutlineField(key: string): OutlineField | undefined {
  const normalizedKey = key.trim().toLowerCase();
  return OUTLINE_FIELDS.find((field) => field === normalizedKey);
}

/** `text` without a byte order mark, CRLF or the Markdown code fence of a copied message. Lines keep their numbers. */
export function extractJsonSource(text: string): string {
  const source = text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  if (!source.trimStart().startsWith('```')) return source;
  return source
    .replace(/```(?:json)?/i, '')
    .trimEnd()
    .replace(/```$/, '');
}

/** `text` in quotation marks, on one line and cut to a length that fits in a message. */
export function quoteExcerpt(text: string): string {
  const codePoints = Array.from(text.slice(0, 100).replace(/\s+/g, ' '));
  return `“${codePoints.slice(0, 40).join('')}${codePoints.length > 40 ? '…' : ''}”`;
}
