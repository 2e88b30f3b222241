import type { ComponentType } from 'react';

import type { AppBlocker } from './AppBlocker';
import type { Authenticator } from './Authenticator';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { DateTimePickerProps } from './DateTimePickerProps';
import type { FileService } from './FileService';
import type { NotificationScheduler } from './NotificationScheduler';
import type { RandomSource } from './RandomSource';
import type { ScreenPrivacy } from './ScreenPrivacy';
import type { SecureStorage } from './SecureStorage';
import type { SqlDatabase } from './SqlDatabase';
import type { Subtle } from './Subtle';
import type { SystemPromptTracker } from './SystemPromptTracker';
import type { TipService } from './TipService';

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices {
  journalDatabase: SqlDatabase;
  scriptureDatabase: SqlDatabase;
  lexiconDatabase: SqlDatabase;
  clock: Clock;
  randomSource: RandomSource;
  subtle: Subtle;
  systemPromptTracker: SystemPromptTracker;
  authenticator: Authenticator;
  notificationScheduler: NotificationScheduler;
  secureStorage: SecureStorage;
  fileService: FileService;
  screenPrivacy: ScreenPrivacy;
  connectivity: Connectivity;
  appBlocker: AppBlocker;
  tipService: TipService;
  /** Null in a build without a group server. */
  apiBaseUrl: string | null;
  appVersion: string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
