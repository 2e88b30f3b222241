import type { ReactElement } from 'react';
import { Platform, ScrollView } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { Stack } from '../../../components/Stack';
import { RADIUS, SPACING } from '../../../constants/dimensions';
import { MAX_OUTLINE_COUNT, OUTLINE_EXAMPLE } from '../../../domain/import/outlineFormat';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useShareText } from '../../../hooks/useShareText';

export function FormatExample(): ReactElement {
  const styles = useStyles();
  const { copyText } = useShareText();
  return (
    <Stack gap="sm">
      <SectionLabel>What a file looks like</SectionLabel>
      <Card>
        <ScrollView horizontal style={styles.codeFrame} contentContainerStyle={styles.codeContent}>
          <AppText selectable variant="caption" style={styles.code}>
            {OUTLINE_EXAMPLE}
          </AppText>
        </ScrollView>
        <AppText variant="caption" color="textSecondary">
          Only the title and date are needed. For several notes, up to {MAX_OUTLINE_COUNT}, put them between [
          and ] with commas between them.
        </AppText>
        <Button
          label="Copy example"
          icon="copy"
          variant="tonal"
          size="small"
          onPress={() => copyText(OUTLINE_EXAMPLE, 'Example copied')}
        />
      </Card>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  codeFrame: { borderRadius: RADIUS.button, backgroundColor: colors.surfaceVariant },
  codeContent: { padding: SPACING.md },
  // The system's fixed-width face keeps straight quotes and brackets distinct.
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
}));
