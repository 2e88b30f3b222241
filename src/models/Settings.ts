import { z } from 'zod';

import { BIBLE_VERSIONS } from './BibleVersion';
import { INK_COLORS, PEN_WIDTHS } from './Handwriting';

/** Each field falls back to its own default, so one invalid field does not discard the others. */
export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark', 'sepia']).catch('system'),
  bibleVersion: z.enum(BIBLE_VERSIONS).catch('KJV'),
  /** Multiplies the size of Scripture in the reader. */
  readerTextScale: z.number().min(0.5).max(2).catch(1),
  isRedLetterEnabled: z.boolean().catch(false),
  penColor: z.enum(INK_COLORS).catch('ink'),
  penWidth: z.enum(PEN_WIDTHS).catch('medium'),
  isFingerDrawingEnabled: z.boolean().catch(true),
  hasSeenStylus: z.boolean().catch(false),
  appLock: z.boolean().catch(false),
  tipDone: z.boolean().catch(false),
  hasCompletedOnboarding: z.boolean().catch(false),
  groupDisplayName: z.string().catch(''),
});

export type Settings = z.infer<typeof settingsSchema>;
