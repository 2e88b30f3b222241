import { useEffect, useState } from 'react';

import {
  createDraftAutosaver,
  type DraftAutosaver,
  type DraftStatus,
} from '../services/createDraftAutosaver';
import { useAppStateChange } from './useAppStateChange';

export interface DraftAutosave extends DraftAutosaver {
  status: DraftStatus;
}

/** An autosaver that also writes when the app leaves the foreground and when the caller unmounts. */
export function useDraftAutosave(): DraftAutosave {
  const [status, setStatus] = useState<DraftStatus>('untouched');
  const [autosaver] = useState(() => createDraftAutosaver(setStatus));

  useAppStateChange((appState) => {
    if (appState !== 'active') void autosaver.flushWrite();
  });
  useEffect(() => () => void autosaver.flushWrite(), [autosaver]);

  return { ...autosaver, status };
}
