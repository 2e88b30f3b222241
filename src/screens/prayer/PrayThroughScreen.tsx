import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Row } from '../../components/Stack';
import { formatCount } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useSetPrayed } from '../../hooks/usePrayerLogs';
import { usePrayerQueue } from '../../hooks/usePrayers';
import { PrayThroughStep } from './PrayThroughStep';

type Outcome = 'prayed' | 'skipped';

function ClosingMessage({ prayedCount }: { prayedCount: number }): ReactElement {
  const navigation = useAppNavigation();
  const message =
    prayedCount > 0
      ? `You brought ${formatCount(prayedCount, 'prayer')} to God today.`
      : 'Your prayers will be here whenever you’re ready.';
  return (
    <ScrollContent>
      <EmptyState title={prayedCount > 0 ? 'Amen' : 'That’s the whole list'} message={message}>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScrollContent>
  );
}

export function PrayThroughScreen(): ReactElement {
  const currentDate = useCurrentDate();
  const queueQuery = usePrayerQueue();
  const setPrayed = useSetPrayed();
  const [outcomes, setOutcomes] = useState<Record<string, Outcome>>({});

  // Derived from the live queue, so that locking removes private prayers from the counts too.
  const queue = queueQuery.data ?? [];
  const remainingIds = queue.filter((id) => !(id in outcomes));
  const [prayerId] = remainingIds;

  function recordOutcome(id: string, outcome: Outcome): void {
    setOutcomes((previousOutcomes) => ({ ...previousOutcomes, [id]: outcome }));
  }

  function logPrayer(id: string): void {
    setPrayed.mutate(
      { prayerId: id, day: currentDate, isPrayed: true },
      { onSuccess: () => recordOutcome(id, 'prayed') },
    );
  }

  const footer = prayerId && (
    <ScreenFooter>
      <Row>
        <Button variant="quiet" label="Skip" onPress={() => recordOutcome(prayerId, 'skipped')} />
        <Button
          icon="heart"
          label="Amen"
          isDisabled={setPrayed.isPending}
          onPress={() => logPrayer(prayerId)}
          style={styles.mainButton}
        />
      </Row>
    </ScreenFooter>
  );

  return (
    <Screen
      background="surface"
      header={<ScreenHeader leading="close" title="Pray through your list" />}
      footer={footer}
    >
      <QueryView query={queueQuery} layout="text">
        {() =>
          prayerId ? (
            <PrayThroughStep
              key={prayerId}
              prayerId={prayerId}
              completedCount={queue.length - remainingIds.length}
              totalCount={queue.length}
              currentDate={currentDate}
            />
          ) : (
            <ClosingMessage prayedCount={queue.filter((id) => outcomes[id] === 'prayed').length} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ mainButton: { flex: 1 } });
