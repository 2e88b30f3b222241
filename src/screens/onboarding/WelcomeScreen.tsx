import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { SheafMark } from '../../components/SheafMark';
import { LOGO_COLOR } from '../../constants/colors';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { FeatureRow } from './FeatureRow';
import { OnboardingLayout } from './OnboardingLayout';

const MARK_HEIGHT_FRACTION = 0.16;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <OnboardingLayout
      header={<View style={{ height: insets.top, backgroundColor: colors.header }} />}
      hero={
        <>
          <SheafMark size={height * MARK_HEIGHT_FRACTION} color={LOGO_COLOR} />
          <AppText role="heading" variant="display" color="onHeader">
            Sheaf
          </AppText>
          <AppText variant="input" color="onHeader" isCentered>
            Keep what you hear on Sunday.
          </AppText>
        </>
      }
      primaryAction={{ label: 'Get started', onPress: () => navigation.navigate('LockSetup') }}
      secondaryAction={{ label: 'Restore from a backup', onPress: () => navigation.navigate('Restore') }}
    >
      <FeatureRow
        icon="edit-3"
        title="Sermon notes that link to Scripture"
        description="Type or write by hand"
      />
      <FeatureRow
        icon="heart"
        title="A journal of prayers and answers"
        description="With the whole Bible, offline"
      />
      <FeatureRow icon="shield" title="Yours alone" description="No account, no ads, no tracking" />
    </OnboardingLayout>
  );
}
