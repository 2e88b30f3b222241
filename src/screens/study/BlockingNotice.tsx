import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { BlockingStatus } from '../../models/StudySession';

const NOTICES: Partial<Record<BlockingStatus, { message: string; actionLabel?: string }>> = {
  permissionDenied: {
    message: 'Sheaf doesn’t have permission to block apps, so this study runs without blocking.',
    actionLabel: 'Allow blocking',
  },
  unavailable: { message: 'This phone can’t block apps, so this study runs without blocking.' },
  noAppsSelected: {
    message: 'No apps are chosen, so this study runs without blocking.',
    actionLabel: 'Choose apps',
  },
  startFailed: { message: 'Your apps couldn’t be blocked, so this study runs without blocking.' },
};

/** Says why a study that asked for blocking has none. */
export function BlockingNotice({ status }: { status: BlockingStatus }): ReactElement | null {
  const navigation = useAppNavigation();
  const notice = NOTICES[status];
  if (!notice) return null;
  const { message, actionLabel } = notice;
  const actions = actionLabel
    ? [{ label: actionLabel, onPress: () => navigation.navigate('BlockedApps') }]
    : [];
  return <Notice tone="accent" icon="shield-off" message={message} actions={actions} />;
}
