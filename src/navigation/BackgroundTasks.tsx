import { useGroupSync } from '../hooks/useGroupSync';
import { useStudyReconciliation } from '../hooks/useStudyReconciliation';
import { useTrashPurge } from '../hooks/useTrash';
import { useIncomingLinks } from './useIncomingLinks';

/** Work that runs for as long as the app does. It mounts once the navigator is ready, so it may navigate. */
export function BackgroundTasks(): null {
  useIncomingLinks();
  useStudyReconciliation();
  useGroupSync();
  useTrashPurge();
  return null;
}
