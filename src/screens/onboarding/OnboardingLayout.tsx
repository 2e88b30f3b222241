import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '../../components/Button';
import { HeroPanel } from '../../components/HeroPanel';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { CONTENT_COLUMN, SPACING } from '../../constants/dimensions';

interface OnboardingLayoutProps {
  /** Its background must be the header colour, which continues into the hero. */
  header: ReactNode;
  hero: ReactNode;
  children: ReactNode;
  primaryAction: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** A first-run page: a hero that takes the spare height, the explanation, and the buttons below both. */
export function OnboardingLayout({
  header,
  hero,
  children,
  primaryAction,
  secondaryAction,
}: OnboardingLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <HeroPanel style={styles.hero}>{hero}</HeroPanel>
        <Stack gap="lg" style={[styles.column, styles.body]}>
          {children}
        </Stack>
      </ScrollView>
      <View style={{ paddingBottom: insets.bottom }}>
        <Stack gap="xs" style={styles.column}>
          <Button {...primaryAction} />
          {secondaryAction && <Button variant="quiet" {...secondaryAction} />}
        </Stack>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  hero: { flexGrow: 3, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  body: { flexGrow: 2, paddingTop: SPACING.xl },
  column: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
});
