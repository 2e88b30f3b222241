import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { AuthenticationNotice } from '../../components/lock/AuthenticationNotice';
import { SwitchRow } from '../../components/SwitchRow';
import { useAuthenticationName } from '../../hooks/useAuthentication';
import { usePrivateUnlock } from '../../hooks/usePrivateUnlock';

interface PrivateSwitchProps {
  isPrivate: boolean;
  onChange(isPrivate: boolean): void;
}

/** Either direction needs the unlock; turning it on thereby proves that the prayer can be opened again. */
export function PrivateSwitch({ isPrivate, onChange }: PrivateSwitchProps): ReactElement {
  const { unlockPrivatePrayers, authentication } = usePrivateUnlock();
  const methodName = useAuthenticationName();
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="lock"
          title="Private"
          subtitle={`Opens only with ${methodName}`}
          isOn={isPrivate}
          onChange={(isOn) => unlockPrivatePrayers(() => onChange(isOn))}
        />
      </ListGroup>
      <AuthenticationNotice authentication={authentication} purpose="enable" />
    </>
  );
}
