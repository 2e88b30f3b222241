import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as DeviceActivity from 'react-native-device-activity';

import type { AppBlocker, BlockerPermission } from '../AppBlocker';
import type { SystemPromptTracker } from '../SystemPromptTracker';

const SELECTION_ID = 'blockedApps';
const EXPIRY_ACTIVITY_NAME = 'blockingExpiry';
// DeviceActivity accepts intervals of up to a week, and reports the start on the first use within one.
const EXPIRY_INTERVAL_DAYS = 6;

function toDateComponents(date: Date): DeviceActivity.DateComponents {
  return {
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

async function getPermission(): Promise<BlockerPermission> {
  if (!DeviceActivity.isAvailable()) return 'unavailable';
  // The status reads notDetermined for a moment after a launch or a prompt.
  const status = await DeviceActivity.pollAuthorizationStatus({ pollIntervalMs: 100, maxAttempts: 5 });
  if (status === DeviceActivity.AuthorizationStatus.approved) return 'granted';
  return status === DeviceActivity.AuthorizationStatus.denied ? 'denied' : 'undetermined';
}

function ActivityPicker({ onDismiss }: { onDismiss(): void }): ReactElement {
  return (
    <DeviceActivity.DeviceActivitySelectionSheetViewPersisted
      familyActivitySelectionId={SELECTION_ID}
      onDismissRequest={onDismiss}
      style={styles.sheetAnchor}
    />
  );
}

export function createIosAppBlocker(promptTracker: SystemPromptTracker): AppBlocker {
  return {
    appPicker: { kind: 'system', Picker: ActivityPicker },
    getPermission,
    // FamilyControls reports a refusal, and a phone that can't be authorised, by throwing.
    requestPermission: () =>
      promptTracker
        .trackPrompt(() => DeviceActivity.requestAuthorization('individual'))
        .then(getPermission, (error: unknown) => {
          console.warn(error);
          return 'denied';
        }),
    async getSelectionCount() {
      const metadata = DeviceActivity.activitySelectionMetadata({ activitySelectionId: SELECTION_ID });
      return metadata ? metadata.applicationCount + metadata.categoryCount + metadata.webDomainCount : 0;
    },
    async clearSelection() {
      DeviceActivity.userDefaultsRemove('familyActivitySelectionIds');
    },
    async startBlocking(expiresAt) {
      // targets/BlockingExpiry unblocks when this interval starts. It is set first: no block without an end.
      await DeviceActivity.startMonitoring(
        EXPIRY_ACTIVITY_NAME,
        {
          intervalStart: toDateComponents(expiresAt),
          intervalEnd: toDateComponents(addDays(expiresAt, EXPIRY_INTERVAL_DAYS)),
          repeats: false,
        },
        [],
      );
      // blockSelection adds to the stored blocklist.
      DeviceActivity.resetBlocks();
      DeviceActivity.blockSelection({ activitySelectionId: SELECTION_ID });
    },
    async stopBlocking() {
      DeviceActivity.resetBlocks();
      DeviceActivity.stopMonitoring([EXPIRY_ACTIVITY_NAME]);
    },
  };
}

const styles = StyleSheet.create({ sheetAnchor: { position: 'absolute', width: 1, height: 1 } });
