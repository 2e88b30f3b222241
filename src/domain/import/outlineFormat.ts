export const MAX_OUTLINE_COUNT = 200;
export const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE =
  'This file is larger than 5 MB. Split it into smaller files and import each one.';

export const OUTLINE_EXAMPLE = `{
  "title": "Peace with God",
  "date": "2026-03-08",
  "speaker": "Pastor Okafor",
  "passages": ["Romans 5:1-11"],
  "themes": ["Hope", "Grace"],
  "points": [
    "We stand in grace",
    "Hope grows in hard weeks"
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

export function stripByteOrderMark(text: string): string {
  return text.replace(/^\ufeff/, '');
}

/** `text` in quotation marks, on one line and cut to a length that fits in a message. */
export function quoteExcerpt(text: string): string {
  const codePoints = Array.from(text.slice(0, 100).replace(/\s+/g, ' '));
  return `“${codePoints.slice(0, 40).join('')}${codePoints.length > 40 ? '…' : ''}”`;
}
