import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile, type IconTileTone } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';

interface FeatureRowProps {
  icon: IconName;
  tone?: IconTileTone;
  title: string;
  description: string;
}

export function FeatureRow({ icon, tone, title, description }: FeatureRowProps): ReactElement {
  return (
    <Row accessible gap="md" style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Stack gap="none" isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
