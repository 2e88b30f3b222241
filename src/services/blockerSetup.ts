import type { AppBlocker, BlockerPermission } from '../device/AppBlocker';
import type { BlockingStatus } from '../models/StudySession';

export interface BlockerSetup {
  permission: BlockerPermission;
  selectionCount: number;
}

export async function readBlockerSetup(appBlocker: AppBlocker): Promise<BlockerSetup> {
  const permission = await appBlocker.getPermission();
  return { permission, selectionCount: permission === 'granted' ? await appBlocker.getSelectionCount() : 0 };
}

/** `null` when blocking can start. */
export function getBlockingObstacle({ permission, selectionCount }: BlockerSetup): BlockingStatus | null {
  if (permission === 'unavailable') return 'unavailable';
  if (permission !== 'granted') return 'permissionDenied';
  return selectionCount === 0 ? 'noAppsSelected' : null;
}
