import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { ScrollContent } from '../../components/ScrollContent';
import { formatCount } from '../../domain/text/formatText';
import { TRASH_RETENTION_DAYS } from '../../domain/trash/trashRetention';
import { useDeleteItems, useRestoreItem, useTrashedItems } from '../../hooks/useTrash';
import { showSnackbar } from '../../stores/snackbarStore';
import { TrashedItemCard } from './TrashedItemCard';

const RETENTION_MESSAGE = `Deleted notes and prayers wait here for ${TRASH_RETENTION_DAYS} days, in case you change your mind.`;

export function DeletedItemsScreen(): ReactElement {
  const itemsQuery = useTrashedItems();
  const { mutate: restoreItem } = useRestoreItem();
  const { mutate: deleteItems } = useDeleteItems();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const items = itemsQuery.data ?? [];
  // Locking removes the private prayers from `items`, also while the confirmation is open.
  const itemsToDelete = items.filter((item) => selectedIds.includes(item.id));

  const emptyButton = items.length > 0 && (
    <Button
      label="Empty trash"
      variant="header"
      size="small"
      onPress={() => setSelectedIds(items.map((item) => item.id))}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Trash" actions={emptyButton} />}>
      <QueryView query={itemsQuery}>
        {() =>
          items.length === 0 ? (
            <ScrollContent>
              <EmptyState icon="trash-2" title="The trash is empty" message={RETENTION_MESSAGE} />
            </ScrollContent>
          ) : (
            <ScreenList
              data={items}
              keyExtractor={(item) => item.id}
              ListHeaderComponent={
                <AppText variant="caption" color="textSecondary">
                  {RETENTION_MESSAGE}
                </AppText>
              }
              renderItem={({ item }) => (
                <TrashedItemCard
                  item={item}
                  onRestore={() =>
                    restoreItem(item, { onSuccess: () => showSnackbar({ message: 'Restored' }) })
                  }
                  onDelete={() => setSelectedIds([item.id])}
                />
              )}
            />
          )
        }
      </QueryView>
      {itemsToDelete.length > 0 && (
        <ConfirmSheet
          title={`Delete ${formatCount(itemsToDelete.length, 'item')} for good?`}
          message="This can’t be undone."
          confirmLabel="Delete for good"
          isDestructive
          onConfirm={() => deleteItems(itemsToDelete)}
          onClose={() => setSelectedIds([])}
        />
      )}
    </Screen>
  );
}
