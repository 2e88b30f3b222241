import type { ReactElement } from 'react';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';

/** The body of a screen whose record no longer exists. */
export function MissingItem({ title, message }: { title: string; message: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <EmptyState icon="search" title={title} message={message}>
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScrollContent>
  );
}
