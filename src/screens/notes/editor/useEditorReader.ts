import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { SIZES } from '../../../constants/dimensions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOpenReader } from '../../../hooks/useOpenReader';
import type { VerseRef } from '../../../models/VerseRef';
import { useReaderStore } from '../../../stores/readerStore';

interface EditorReader {
  /** The passage shown beside the note. Null when the pane is closed or does not fit. */
  paneRefs: VerseRef[] | null;
  /** Empty `refs` open where the Bible tab was left. `onReturn` runs when the editor has focus again. */
  openReader(refs: VerseRef[], onReturn?: () => void): void;
  closePane(): void;
}

/** Opens the reader beside the note in a wide window, and above it otherwise. */
export function useEditorReader(noteId: string): EditorReader {
  const navigation = useAppNavigation();
  const hasRoomForPane = useWindowDimensions().width >= SIZES.twoPaneWidth;
  const pushReader = useOpenReader(noteId);
  const [paneRefs, setPaneRefs] = useState<VerseRef[] | null>(null);
  const pendingOnReturn = useRef<() => void>(undefined);

  const handleFocus = useEffectEvent(() => {
    pendingOnReturn.current?.();
    pendingOnReturn.current = undefined;
  });
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  return {
    paneRefs: hasRoomForPane ? paneRefs : null,
    closePane: () => setPaneRefs(null),
    openReader(refs, onReturn) {
      const targetRefs = refs.length > 0 ? refs : [useReaderStore.getState().position];
      if (hasRoomForPane) return setPaneRefs(targetRefs);
      pendingOnReturn.current = onReturn;
      Keyboard.dismiss();
      pushReader(targetRefs);
    },
  };
}
