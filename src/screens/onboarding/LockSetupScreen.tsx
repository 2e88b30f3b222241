import type { ReactElement } from 'react';

import { AuthenticationNotice } from '../../components/lock/AuthenticationNotice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppLock } from '../../hooks/useAppLock';
import { useAuthenticationName } from '../../hooks/useAuthentication';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { FeatureRow } from './FeatureRow';
import { OnboardingLayout } from './OnboardingLayout';
import { StepHero } from './StepHero';

export function LockSetupScreen({ navigation }: ScreenProps<'LockSetup'>): ReactElement {
  const { isEnabled, setEnabled, authentication } = useAppLock();
  const methodName = useAuthenticationName();
  const openNextStep = (): void => navigation.navigate('NotificationSetup');

  return (
    <OnboardingLayout
      header={<ScreenHeader />}
      hero={<StepHero icon="lock" title="Your journal stays on this phone" />}
      primaryAction={
        isEnabled
          ? { label: 'Continue', onPress: openNextStep }
          : {
              label: 'Turn on app lock',
              isLoading: authentication.isPending,
              onPress: () => setEnabled(true, openNextStep),
            }
      }
      secondaryAction={
        isEnabled
          ? { label: 'Turn off app lock', onPress: () => setEnabled(false) }
          : { label: 'Not now', onPress: openNextStep }
      }
    >
      <AuthenticationNotice authentication={authentication} purpose="enable" />
      <FeatureRow
        icon="save"
        tone="accent"
        title="A backup file is the only backup"
        description="Nothing is copied to iCloud or Google. Save a backup from Settings now and then, and keep it off this phone."
      />
      <FeatureRow
        icon="lock"
        title={isEnabled ? 'App lock is on' : 'Lock it, if you like'}
        description={`The app lock opens Sheaf only with ${methodName}.`}
      />
    </OnboardingLayout>
  );
}
