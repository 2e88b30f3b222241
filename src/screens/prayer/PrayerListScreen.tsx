import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloatingButton } from '../../components/FloatingButton';
import { PrivateUnlockPrompt } from '../../components/lock/PrivateUnlockPrompt';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { TabHeader } from '../../components/TabHeader';
import { CONTENT_COLUMN, SPACING } from '../../constants/dimensions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePrayerDraftList } from '../../hooks/usePrayerDrafts';
import { useHasArchivedPrayers, usePrayerList } from '../../hooks/usePrayers';
import { useIsPrivateUnlocked } from '../../hooks/usePrivateUnlock';
import { EmptyPrayerList } from './EmptyPrayerList';
import { LockNowButton } from './LockNowButton';
import { PrayerCardList } from './PrayerCardList';
import { ArchiveLink, DraftRows, PrayThroughLink } from './PrayerListLinks';

const FILTER_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'answered', label: 'Answered' },
  { value: 'private', label: 'Private' },
] as const;

type TabFilter = (typeof FILTER_OPTIONS)[number]['value'];

function FilteredPrayers({ filter }: { filter: TabFilter }): ReactElement {
  const navigation = useAppNavigation();
  const query = usePrayerList(filter);
  const draftQuery = usePrayerDraftList();
  const hasArchivedPrayers = useHasArchivedPrayers();
  const drafts = (draftQuery.data ?? []).filter(
    ({ content }) => filter === 'active' || (filter === 'private' && content.isPrivate),
  );
  const startPrayer = (): void => navigation.navigate('PrayerEditor', { isPrivate: filter === 'private' });
  const archiveLink = hasArchivedPrayers && filter !== 'private' ? <ArchiveLink /> : null;

  return (
    <QueryView query={query}>
      {(prayers) => {
        const canPrayThrough = filter === 'active' && prayers.length > 0;
        if (prayers.length === 0 && drafts.length === 0) {
          return (
            <ScrollContent>
              <EmptyPrayerList filter={filter} onStartPrayer={startPrayer} />
              {archiveLink}
            </ScrollContent>
          );
        }
        const header = (
          <Stack>
            {canPrayThrough && <PrayThroughLink />}
            {drafts.length > 0 && <DraftRows drafts={drafts} />}
          </Stack>
        );
        return (
          <>
            <PrayerCardList
              prayers={prayers}
              pagedQuery={query}
              header={canPrayThrough || drafts.length > 0 ? header : null}
              footer={archiveLink}
              hasFloatingButton
            />
            <FloatingButton icon="plus" label="New prayer" onPress={startPrayer} />
          </>
        );
      }}
    </QueryView>
  );
}

export function PrayerListScreen(): ReactElement {
  const [filter, setFilter] = useState<TabFilter>('active');
  const isPrivateUnlocked = useIsPrivateUnlocked();
  const options = FILTER_OPTIONS.map((option) =>
    option.value === 'private'
      ? ({ ...option, icon: isPrivateUnlocked ? 'unlock' : 'lock' } as const)
      : option,
  );

  return (
    <Screen header={<TabHeader title="Prayer" actions={<LockNowButton />} />}>
      <View style={styles.filter}>
        <SegmentedControl label="Show prayers" options={options} value={filter} onChange={setFilter} />
      </View>
      {filter === 'private' && !isPrivateUnlocked ? (
        <ScrollContent>
          <PrivateUnlockPrompt title="Between you and God" />
        </ScrollContent>
      ) : (
        <FilteredPrayers key={filter} filter={filter} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
});
