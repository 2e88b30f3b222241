import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { UNAVAILABLE_TEXT } from '../../domain/groups/groupMessages';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function GroupsUnavailableScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title="Groups" />}>
      <ScrollContent>
        <EmptyState icon="users" {...UNAVAILABLE_TEXT}>
          <Button label="See reading plans" onPress={() => navigation.popTo('Plans')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
