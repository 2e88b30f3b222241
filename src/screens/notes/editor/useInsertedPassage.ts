import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { usePassage } from '../../../hooks/useScripture';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Passage } from '../../../models/BibleVerse';
import type { ScreenProps } from '../../../models/routes/RootStackParams';
import { reportError } from '../../../services/reportError';

/** Calls `onInsert` once for the verses that the reader sent back in the route's `insertedRefs`. */
export function useInsertedPassage(onInsert: (passage: Passage) => void): void {
  const navigation = useAppNavigation();
  const { params } = useRoute<ScreenProps<'NoteEditor'>['route']>();
  const { data: passage, error } = usePassage(params?.insertedRefs ?? []);
  const insertPassage = useEffectEvent(onInsert);

  useEffect(() => {
    if (passage) insertPassage(passage);
    if (error) reportError(error, 'The verse couldn’t be added. Please try again.');
    if (passage || error) navigation.setParams({ insertedRefs: undefined });
  }, [navigation, passage, error]);
}
