import { useState } from 'react';

import { usePrayer } from '../../hooks/usePrayers';
import { useIsPrivateUnlocked } from '../../hooks/usePrivateUnlock';

/**
 * Whether an editor, which holds its own copy of a prayer, must hide it. It follows the saved prayer too,
 * because another editor can make that private. Once private, an editor stays so until it closes.
 */
export function useIsEditorLocked(prayerId: string, isContentPrivate: boolean): boolean {
  const lookup = usePrayer(prayerId).data;
  const isSavedPrivate = lookup?.status === 'found' ? lookup.value.isPrivate : lookup?.status === 'locked';
  const [isPrivate, setIsPrivate] = useState(isContentPrivate);
  if (!isPrivate && (isContentPrivate || isSavedPrivate)) setIsPrivate(true);
  return !useIsPrivateUnlocked() && isPrivate;
}
