import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { formatCount, joinCaption } from '../../domain/text/formatText';
import { countRemainingDays } from '../../domain/trash/trashRetention';
import { useServices } from '../../hooks/useServices';
import type { TrashedItem } from '../../models/TrashedItem';

const KINDS = {
  note: { icon: 'edit-3', label: 'Note' },
  prayer: { icon: 'heart', label: 'Prayer' },
} as const;

interface TrashedItemCardProps {
  item: TrashedItem;
  onRestore(): void;
  onDelete(): void;
}

export function TrashedItemCard({ item, onRestore, onDelete }: TrashedItemCardProps): ReactElement {
  const { clock } = useServices();
  const { icon, label } = KINDS[item.kind];
  const remainingDays = countRemainingDays(item.deletedAt, clock.getNow());
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone="neutral" />
        <Stack gap="none" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {item.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinCaption(label, `${formatCount(remainingDays, 'day')} left`)}
          </AppText>
        </Stack>
      </Row>
      <Row>
        <Stack isFlexible>
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${item.title}`}
            icon="rotate-ccw"
            variant="tonal"
            size="small"
            onPress={onRestore}
          />
        </Stack>
        <IconButton icon="trash-2" label={`Delete ${item.title} for good`} color="error" onPress={onDelete} />
      </Row>
    </Card>
  );
}
