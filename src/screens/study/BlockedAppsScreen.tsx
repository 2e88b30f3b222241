import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useBlockerSetup, useRequestBlockerPermission } from '../../hooks/useAppBlocker';
import { useServices } from '../../hooks/useServices';
import type { BlockerSetup } from '../../services/blockerSetup';
import { InstalledAppList } from './InstalledAppList';
import { SystemAppSelection } from './SystemAppSelection';

const PERMISSION_NAME = Platform.select({
  ios: 'access to Screen Time',
  default: 'usage access, and permission to display over other apps',
});

function BlockedAppsContent({ setup }: { setup: BlockerSetup }): ReactElement {
  const { appPicker } = useServices().appBlocker;
  const permissionRequest = useRequestBlockerPermission();

  if (setup.permission === 'granted') {
    if (appPicker.kind === 'list') return <InstalledAppList picker={appPicker} />;
    return <SystemAppSelection Picker={appPicker.Picker} selectionCount={setup.selectionCount} />;
  }
  if (setup.permission === 'unavailable') {
    return (
      <ScrollContent>
        <EmptyState
          icon="shield-off"
          title="This phone can’t block apps"
          message="You can still study with the timer, a reflection and time in prayer."
        />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      {permissionRequest.data === 'denied' && (
        <Notice
          tone="accent"
          message="Sheaf doesn’t have permission yet. Your studies run without blocking."
        />
      )}
      <EmptyState
        icon="shield"
        title="Keep your study quiet"
        message={`Choose apps to block until your reflection is written. Sheaf needs ${PERMISSION_NAME}. Calls are never blocked.`}
      >
        <Button
          label="Allow blocking"
          isLoading={permissionRequest.isPending}
          onPress={permissionRequest.mutate}
        />
      </EmptyState>
    </ScrollContent>
  );
}

export function BlockedAppsScreen(): ReactElement {
  const setupQuery = useBlockerSetup();
  return (
    <Screen header={<ScreenHeader title="Apps to block" />}>
      <QueryView query={setupQuery}>{(setup) => <BlockedAppsContent setup={setup} />}</QueryView>
    </Screen>
  );
}
