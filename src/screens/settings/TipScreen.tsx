import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTip } from '../../hooks/useTip';
import { useSettingsStore } from '../../stores/settingsStore';

export function TipScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isTipDone = useSettingsStore((settings) => settings.tipDone);
  const tip = useTip();
  return (
    <Screen header={<ScreenHeader title="Tip" />}>
      <ScrollContent>
        {tip.data === 'failed' && (
          <Notice tone="error" message="The tip didn’t go through. You can try again any time." />
        )}
        {isTipDone ? (
          <EmptyState icon="heart" title="Thank you" message="Your tip helps keep Sheaf free for everyone.">
            <Button label="Done" variant="tonal" onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : (
          <EmptyState
            icon="gift"
            title="Everything in Sheaf is free"
            message="If it has been good to you, you can leave a one-time tip. It unlocks nothing, and you’ll see the amount before you pay."
          >
            <Button label="Leave a tip" icon="heart" isLoading={tip.isPending} onPress={() => tip.mutate()} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
