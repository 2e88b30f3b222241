import type { StudyOptions } from '../../src/models/StudySession';

export function buildStudyOptions(overrides: Partial<StudyOptions> = {}): StudyOptions {
  return {
    minutes: 15,
    passages: [{ book: 45, chapter: 5, verseStart: 1, verseEnd: 11 }],
    planDay: null,
    shouldBlockApps: false,
    ...overrides,
  };
}
