import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SIZES, SPACING } from '../../constants/dimensions';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function AskBox(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card
      accessibilityLabel="Ask your notes anything"
      onPress={() => navigation.navigate('JournalSearch', { mode: 'ask' })}
      style={styles.box}
    >
      <Icon name="search" />
      <AppText color="textSecondary">Ask your notes anything…</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingVertical: SPACING.sm,
  },
});
