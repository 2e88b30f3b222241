import { useQueryClient } from '@tanstack/react-query';
import { useState, type ComponentType, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { useClearBlockedApps } from '../../hooks/useAppBlocker';
import { invalidateResources } from '../../services/queryCache';

interface SystemAppSelectionProps {
  Picker: ComponentType<{ onDismiss(): void }>;
  selectionCount: number;
}

/** iOS keeps the names of the chosen apps from Sheaf, so only their count can be shown. */
export function SystemAppSelection({ Picker, selectionCount }: SystemAppSelectionProps): ReactElement {
  const queryClient = useQueryClient();
  const clearing = useClearBlockedApps();
  const [isPicking, setIsPicking] = useState(false);
  const hasSelection = selectionCount > 0;

  function closePicker(): void {
    setIsPicking(false);
    void invalidateResources(queryClient, ['study']);
  }

  return (
    <ScrollContent>
      <EmptyState
        icon="shield"
        title={hasSelection ? `${selectionCount} chosen` : 'Choose apps to block'}
        message="They stay blocked during a study, until your reflection is saved. Calls are never blocked."
      >
        <Button label={hasSelection ? 'Change apps' : 'Choose apps'} onPress={() => setIsPicking(true)} />
        {hasSelection && <Button label="Block none" variant="quiet" onPress={clearing.mutate} />}
      </EmptyState>
      {isPicking && <Picker onDismiss={closePicker} />}
    </ScrollContent>
  );
}
