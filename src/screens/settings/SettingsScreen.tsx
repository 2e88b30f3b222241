import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { DisplayNameRow } from '../../components/groups/DisplayNameRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { AppLockRow } from '../../components/lock/AppLockRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettingsStore } from '../../stores/settingsStore';
import { AppearanceRow } from './AppearanceRow';
import { useLastBackupCaption } from './backup/useLastBackupCaption';
import { VersionRow } from './VersionRow';
import { WordOfDayRow } from './WordOfDayRow';

export function SettingsScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const lastBackupCaption = useLastBackupCaption();
  const isTipDone = useSettingsStore((settings) => settings.tipDone);

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollContent>
        <ListGroup label="Your journal">
          <AppLockRow />
          <ListRow
            icon="shield"
            title="Back up"
            subtitle={lastBackupCaption}
            onPress={() => navigate('Backup')}
          />
          <ListRow
            icon="rotate-ccw"
            title="Restore"
            subtitle="From a backup file"
            onPress={() => navigate('Restore')}
          />
          <ListRow
            icon="trash-2"
            title="Trash"
            subtitle="Kept for 30 days"
            onPress={() => navigate('DeletedItems')}
          />
        </ListGroup>
        <AppText variant="caption" color="textSecondary">
          Your journal lives only on this phone, not in iCloud or Google. The file you save is its only
          backup.
        </AppText>

        <ListGroup label="Reading">
          <AppearanceRow />
          <VersionRow />
        </ListGroup>

        <ListGroup label="Every day">
          <ListRow
            icon="bell"
            title="Reminders"
            subtitle="Times for prayers and plans"
            onPress={() => navigate('Reminders')}
          />
          <WordOfDayRow />
          <ListRow
            icon="slash"
            title="Apps to block"
            subtitle="While you study"
            onPress={() => navigate('BlockedApps')}
          />
          <DisplayNameRow />
        </ListGroup>

        <ListGroup label="Sheaf">
          <ListRow
            icon="gift"
            tone="accent"
            title="Tip"
            subtitle={isTipDone ? 'Thank you for your tip' : 'Optional. Everything stays free'}
            onPress={() => navigate('Tip')}
          />
          <ListRow
            icon="info"
            title="About"
            subtitle="Privacy and credits"
            onPress={() => navigate('About')}
          />
          <ListRow icon="x-octagon" tone="error" title="Erase all data" onPress={() => navigate('Erase')} />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
