import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { QueryView } from '../../components/QueryView';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import type { ListAppPicker } from '../../device/AppBlocker';
import { formatCount } from '../../domain/text/formatText';
import { toNameKey } from '../../domain/text/normalizeText';
import { useAppSelection, useSetAppBlocked } from '../../hooks/useAppBlocker';

export function InstalledAppList({ picker }: { picker: ListAppPicker }): ReactElement {
  const selectionQuery = useAppSelection(picker);
  const change = useSetAppBlocked(picker);
  const [filterText, setFilterText] = useState('');

  return (
    <QueryView query={selectionQuery}>
      {({ apps, selectedAppIds }) => {
        const matchingApps = apps.filter(({ name }) => toNameKey(name).includes(toNameKey(filterText)));
        const selectedCount = apps.filter(({ id }) => selectedAppIds.includes(id)).length;
        return (
          <ScreenList
            data={matchingApps}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={
              <Stack>
                <AppText color="textSecondary">
                  These stay blocked during a study, until your reflection is saved. Calls are never blocked.
                </AppText>
                <SearchField
                  label="Find an app"
                  placeholder="Find an app"
                  value={filterText}
                  onChangeText={setFilterText}
                />
                <SectionLabel>{`${formatCount(selectedCount, 'app')} chosen`}</SectionLabel>
              </Stack>
            }
            ListEmptyComponent={
              <EmptyState icon="search" title="No app with this name" message="Try the first few letters." />
            }
            renderItem={({ item: { id, name } }) => (
              <ListGroup>
                {/* The key remounts a recycled Switch, which would otherwise animate from another app's value. */}
                <SwitchRow
                  key={id}
                  title={name}
                  isOn={selectedAppIds.includes(id)}
                  onChange={(isBlocked) => change.mutate({ appId: id, isBlocked })}
                />
              </ListGroup>
            )}
          />
        );
      }}
    </QueryView>
  );
}
