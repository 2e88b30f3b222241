import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type BlockerSetup, getBlockingObstacle } from '../../services/blockerSetup';
import { BlockingNotice } from './BlockingNotice';

interface BlockingOptionsProps {
  setup: BlockerSetup;
  shouldBlockApps: boolean;
  onChange(shouldBlockApps: boolean): void;
}

export function BlockingOptions({ setup, shouldBlockApps, onChange }: BlockingOptionsProps): ReactElement {
  const navigation = useAppNavigation();
  const obstacle = getBlockingObstacle(setup);

  function setBlocking(isOn: boolean): void {
    onChange(isOn);
    // BlockedApps explains the permission before the system asks for it.
    if (isOn && (setup.permission === 'undetermined' || obstacle === 'noAppsSelected')) {
      navigation.navigate('BlockedApps');
    }
  }

  return (
    <>
      <ListGroup label="Focus">
        <SwitchRow
          icon="shield"
          title="Block distracting apps"
          subtitle="Until your reflection is saved"
          isOn={shouldBlockApps}
          onChange={setBlocking}
        />
        {shouldBlockApps && !obstacle && (
          <ListRow
            icon="grid"
            title="Apps to block"
            subtitle={`${setup.selectionCount} chosen`}
            onPress={() => navigation.navigate('BlockedApps')}
          />
        )}
      </ListGroup>
      {shouldBlockApps && obstacle && <BlockingNotice status={obstacle} />}
    </>
  );
}
