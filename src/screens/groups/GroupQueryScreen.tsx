import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface GroupQueryScreenProps<Data> {
  query: UseQueryResult<Data | null>;
  /** Renders the whole screen. */
  children(data: Data): ReactElement;
}

/** The loading, error and missing states of a screen that shows one group. */
export function GroupQueryScreen<Data>({ query, children }: GroupQueryScreenProps<Data>): ReactElement {
  const navigation = useAppNavigation();
  if (query.data) return children(query.data);
  return (
    <Screen header={<ScreenHeader title="Group" />}>
      <QueryView query={query}>
        {() => (
          <ScrollContent>
            <EmptyState
              icon="users"
              title="This group isn’t on your phone"
              message="If you left it, you can join again with its code."
            >
              <Button label="See your plans" onPress={() => navigation.popTo('Plans')} />
            </EmptyState>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
