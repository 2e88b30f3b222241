import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { useRequestNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { FeatureRow } from './FeatureRow';
import { OnboardingLayout } from './OnboardingLayout';
import { StepHero } from './StepHero';

export function NotificationSetupScreen(): ReactElement {
  const requestPermission = useRequestNotificationPermission();
  const updateSettings = useUpdateSettings();
  const completeOnboarding = (): void => updateSettings.mutate({ hasCompletedOnboarding: true });

  return (
    <OnboardingLayout
      header={<ScreenHeader />}
      hero={<StepHero icon="bell" title="A gentle nudge, when you ask for one" />}
      primaryAction={{
        label: 'Allow notifications',
        isLoading: requestPermission.isPending,
        onPress: () => requestPermission.mutate(undefined, { onSuccess: completeOnboarding }),
      }}
      secondaryAction={{ label: 'Maybe later', onPress: completeOnboarding }}
    >
      <FeatureRow
        icon="heart"
        title="Reminders that you choose"
        description="For a prayer, a reading plan or the Word of the day, at a time that suits you."
      />
      <FeatureRow
        icon="bell-off"
        title="Nothing else, ever"
        description="Sheaf stays silent until you set a reminder."
      />
    </OnboardingLayout>
  );
}
