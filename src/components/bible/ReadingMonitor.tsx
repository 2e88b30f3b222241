import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useReadingTimer } from '../../hooks/useReadingTimer';
import type { ChapterRef } from '../../models/VerseRef';
import { useLockStore } from '../../stores/lockStore';
import { useSettingsStore } from '../../stores/settingsStore';

function ReadingTimer({ chapterRef }: { chapterRef: ChapterRef }): null {
  useReadingTimer(chapterRef);
  return null;
}

/** Runs the reading timer only while the chapter is on screen. */
export function ReadingMonitor({ chapterRef }: { chapterRef: ChapterRef }): ReactElement | null {
  const isFocused = useIsFocused();
  const hasAppLock = useSettingsStore((settings) => settings.appLock);
  const isCovered = useLockStore(
    (lock) => lock.backgroundPeriod !== null || (hasAppLock && lock.isAppLocked),
  );
  return isFocused && !isCovered ? <ReadingTimer chapterRef={chapterRef} /> : null;
}
