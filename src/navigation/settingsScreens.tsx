import { AboutScreen } from '../screens/settings/AboutScreen';
import { BackupScreen } from '../screens/settings/backup/BackupScreen';
import { EraseScreen } from '../screens/settings/backup/EraseScreen';
import { RestoreScreen } from '../screens/settings/backup/RestoreScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TipScreen } from '../screens/settings/TipScreen';
import { RootStack } from './RootStack';

export const settingsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Backup" component={BackupScreen} />
    <RootStack.Screen name="Restore" component={RestoreScreen} />
    <RootStack.Screen name="Erase" component={EraseScreen} />
    <RootStack.Screen name="Tip" component={TipScreen} />
    <RootStack.Screen name="About" component={AboutScreen} />
  </RootStack.Group>
);
