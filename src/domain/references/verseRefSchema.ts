import { z } from 'zod';

import type { VerseRef } from '../../models/VerseRef';
import { isValidVerseRef } from './verseRefs';

export const verseRefSchema: z.ZodType<VerseRef> = z
  .object({ book: z.int(), chapter: z.int(), verseStart: z.int(), verseEnd: z.int().optional() })
  .refine(isValidVerseRef, 'VerseRef is outside the KJV versification');
