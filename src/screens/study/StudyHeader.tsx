import { useState, type ReactElement, type ReactNode } from 'react';

import { ActionSheet } from '../../components/modals/ActionSheet';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBackButton } from '../../hooks/useBackButton';
import { useApplyStudyEvent, useStudyStatus } from '../../hooks/useStudySessions';
import type { StudySession } from '../../models/StudySession';

interface StudyHeaderProps {
  session: StudySession;
  actions?: ReactNode;
  /** Replaces leaving the session running. The prayer step has it, since its timer would count the absence. */
  onFinish?(): void;
}

/** The header of every step. Its close button offers to leave the session running or to abandon it. */
export function StudyHeader({ session, actions, onFinish }: StudyHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const isBlocking = useStudyStatus().data?.blockingStatus === 'blocking';
  const transition = useApplyStudyEvent(session.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useBackButton(() => setIsSheetOpen(true));

  return (
    <>
      <ScreenHeader
        title="Study"
        leading="close"
        onLeadingPress={() => setIsSheetOpen(true)}
        actions={actions}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Leave this study?"
          onClose={() => setIsSheetOpen(false)}
          actions={[
            onFinish
              ? {
                  icon: 'check',
                  title: 'Finish study',
                  subtitle: 'Your reflection is saved.',
                  onPress: onFinish,
                }
              : {
                  icon: 'clock',
                  title: 'Come back later',
                  subtitle: `It waits for you on Today.${isBlocking ? ' Your apps stay blocked.' : ''}`,
                  onPress: () => navigation.goBack(),
                },
            {
              icon: 'x-circle',
              tone: 'error',
              title: 'Abandon study',
              subtitle: `Anything you wrote is kept.${isBlocking ? ' Your apps are unblocked.' : ''}`,
              onPress: () => transition.mutate({ type: 'abandon' }),
            },
          ]}
        />
      )}
    </>
  );
}
