import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsContentSensitive } from '../../hooks/useLockLifecycle';
import { useLockStore } from '../../stores/lockStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { AppUnlockPrompt } from './AppUnlockPrompt';
import { PrivacyCover } from './PrivacyCover';

/**
 * Wraps everything that draws content, the sheet portal and the snackbar included. `children` first mount
 * after the first unlock; a later lock hides them without unmounting, so an open editor keeps its state.
 */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const isAppLockEnabled = useSettingsStore((settings) => settings.appLock);
  const isLocked = useLockStore((state) => isAppLockEnabled && state.isAppLocked);
  const isContentSensitive = useIsContentSensitive();
  const isCovered = useLockStore((state) => isLocked || (isContentSensitive && state.isObscured));
  const [hasMountedContent, setHasMountedContent] = useState(!isLocked);
  if (!isLocked && !hasMountedContent) setHasMountedContent(true);

  return (
    <View style={styles.flexible}>
      {/* collapsable={false}: a change in view flattening would re-parent the native screens. */}
      <View collapsable={false} aria-hidden={isCovered} style={[styles.flexible, isCovered && styles.hidden]}>
        {hasMountedContent && children}
      </View>
      {isCovered && <PrivacyCover>{isLocked && <AppUnlockPrompt />}</PrivacyCover>}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
