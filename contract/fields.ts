import { z } from 'zod';

import {
  CODE_ALPHABET,
  CODE_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_POST_LENGTH,
  MAX_REFS_PER_DAY,
  MAX_TITLE_LENGTH,
} from './limits';

export const USER_ID_HEADER = 'X-User-Id';
export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

// With the u flag the range matches only unpaired surrogates, which UTF-8 cannot encode.
const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !UNPAIRED_SURROGATE_PATTERN.test(text);
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'must not be blank')
    .refine((text) => countCodePoints(text) <= maxLength, `must have at most ${maxLength} code points`)
    .refine(isStorableText, 'must not contain NUL or an unpaired surrogate');
}

export const titleSchema = createTextSchema(MAX_TITLE_LENGTH);
export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH);
export const postTextSchema = createTextSchema(MAX_POST_LENGTH);

export const userIdSchema = z.string().regex(/^[\w-]{16,128}$/, 'must be 16-128 characters of A-Za-z0-9_-');
export const codeSchema = z
  .string()
  .regex(new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`, 'i'))
  .toUpperCase();
export const idSchema = z.guid().toLowerCase();
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime({ offset: true });
export const postKindSchema = z.enum(['comment', 'encouragement']);

// The bounds are those of the longest book (Psalms) and the longest chapter (Psalm 119).
const verseNumberSchema = z.int().min(1).max(176);
const verseRefSchema = z
  .object({
    book: z.int().min(1).max(66),
    chapter: z.int().min(1).max(150),
    verseStart: verseNumberSchema,
    verseEnd: verseNumberSchema.optional(),
  })
  .refine((ref) => (ref.verseEnd ?? ref.verseStart) >= ref.verseStart, {
    path: ['verseEnd'],
    message: 'must not precede verseStart',
  });

export const daySchema = z.object({
  date: dateSchema,
  refs: z.array(verseRefSchema).min(1).max(MAX_REFS_PER_DAY),
});

export type GroupDay = z.infer<typeof daySchema>;
export type PostKind = z.infer<typeof postKindSchema>;
