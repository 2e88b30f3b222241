import { StackActions } from '@react-navigation/native';

import type { VerseRef } from '../models/VerseRef';
import { useAppNavigation } from './useAppNavigation';

/** Returns the function that opens the reader at `refs`, above the current screen. */
export function useOpenReader(sourceNoteId?: string): (refs: VerseRef[]) => void {
  const navigation = useAppNavigation();
  return (refs) => navigation.dispatch(StackActions.push('Reader', { refs, sourceNoteId }));
}
