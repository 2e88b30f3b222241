import type { ReactElement, ReactNode } from 'react';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { HeaderButton, ScreenHeader } from './ScreenHeader';

interface TabHeaderProps {
  title: string;
  hasSearch?: boolean;
  /** Placed between Search and Settings. */
  actions?: ReactNode;
}

export function TabHeader({ title, hasSearch = true, actions }: TabHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenHeader
      title={title}
      leading="none"
      actions={
        <>
          {hasSearch && (
            <HeaderButton icon="search" label="Search" onPress={() => navigation.navigate('JournalSearch')} />
          )}
          {actions}
          <HeaderButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </>
      }
    />
  );
}
