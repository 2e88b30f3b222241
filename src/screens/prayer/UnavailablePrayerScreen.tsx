import type { ReactElement } from 'react';

import { DraftGuard } from '../../components/DraftGuard';
import { PrivateUnlockPrompt } from '../../components/lock/PrivateUnlockPrompt';
import { MissingItem } from '../../components/MissingItem';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import type { DraftAutosave } from '../../hooks/useDraftAutosave';
import type { PrayerLookup } from '../../models/Prayer';

interface UnavailablePrayerScreenProps {
  query: { data: PrayerLookup<unknown> | undefined; isError: boolean; refetch(): unknown };
}

/** An editor passes its `autosave`, so that unwritten text stays guarded behind the lock. */
export function LockedPrayerScreen({ autosave }: { autosave?: DraftAutosave }): ReactElement {
  return (
    <Screen header={<ScreenHeader />}>
      {autosave && <DraftGuard autosave={autosave} />}
      <ScrollContent>
        <PrivateUnlockPrompt title="This prayer is private" />
      </ScrollContent>
    </Screen>
  );
}

/** The loading, error, locked and missing states of a screen that shows one prayer. */
export function UnavailablePrayerScreen({ query }: UnavailablePrayerScreenProps): ReactElement {
  if (query.data?.status === 'locked') return <LockedPrayerScreen />;
  return (
    <Screen header={<ScreenHeader />}>
      <QueryView query={query} layout="text">
        {() => (
          <MissingItem
            title="This prayer is no longer here"
            message="If it was deleted in the last 30 days, it is in the trash, under Settings."
          />
        )}
      </QueryView>
    </Screen>
  );
}
