import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/dimensions';
import { useAppLock } from '../../hooks/useAppLock';
import { useAuthenticationName } from '../../hooks/useAuthentication';
import { SwitchRow } from '../SwitchRow';
import { AuthenticationNotice } from './AuthenticationNotice';

/** The app lock's switch, as a row of a `ListGroup`. */
export function AppLockRow(): ReactElement {
  const { isEnabled, setEnabled, authentication } = useAppLock();
  const methodName = useAuthenticationName();
  return (
    <View>
      <SwitchRow
        icon="lock"
        title="App lock"
        subtitle={`Open Sheaf with ${methodName}`}
        isOn={isEnabled}
        onChange={(isOn) => setEnabled(isOn)}
      />
      {authentication.failure && (
        <View style={styles.notice}>
          <AuthenticationNotice authentication={authentication} purpose={isEnabled ? 'unlock' : 'enable'} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
