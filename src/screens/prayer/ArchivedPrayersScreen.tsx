import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { usePrayerList } from '../../hooks/usePrayers';
import { PrayerCardList } from './PrayerCardList';

export function ArchivedPrayersScreen(): ReactElement {
  const query = usePrayerList('archived');
  return (
    <Screen header={<ScreenHeader title="Archived prayers" />}>
      <QueryView query={query}>
        {(prayers) =>
          prayers.length > 0 ? (
            <PrayerCardList prayers={prayers} pagedQuery={query} />
          ) : (
            <ScrollContent>
              <EmptyState
                icon="archive"
                title="Nothing archived"
                message="Archive a prayer to set it down without deleting it."
              />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
