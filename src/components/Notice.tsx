import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/dimensions';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: 'primary' | 'accent' | 'error';
  icon?: IconName;
  actions?: { label: string; onPress(): void }[];
}

/** A message in the flow of a screen: offline, permission denied, a failed write. */
export function Notice({ message, title, tone = 'primary', icon, actions = [] }: NoticeProps): ReactElement {
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <Card tone={tone} style={[styles.card, actions.length > 0 && styles.cardWithActions]}>
      <Row accessible role={tone === 'error' ? 'alert' : 'status'} gap="md" style={styles.row}>
        <Icon name={icon ?? (tone === 'error' ? 'alert-circle' : 'info')} color={tone} />
        <Stack gap="none" isFlexible>
          {title !== undefined && <AppText variant="captionStrong">{title}</AppText>}
          <AppText variant="caption">{message}</AppText>
        </Stack>
      </Row>
      {actions.length > 0 && (
        <Row isWrapping gap="none" style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="link" size="small" {...action} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.md },
  cardWithActions: { paddingBottom: 0 },
  row: { alignItems: 'flex-start' },
  actions: { justifyContent: 'flex-end' },
});
