import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ReaderRoutes } from './ReaderRoutes';
import type { GroupRoutes } from './GroupRoutes';
import type { ImportRoutes } from './ImportRoutes';
import type { JourneyRoutes } from './JourneyRoutes';
import type { NoteRoutes } from './NoteRoutes';
import type { OnboardingRoutes } from './OnboardingRoutes';
import type { PlanRoutes } from './PlanRoutes';
import type { PrayerRoutes } from './PrayerRoutes';
import type { SearchRoutes } from './SearchRoutes';
import type { SettingsRoutes } from './SettingsRoutes';
import type { StudyRoutes } from './StudyRoutes';
import type { WordRoutes } from './WordRoutes';

export type TabParams = Record<'Today' | 'Notes' | 'Bible' | 'Prayer' | 'Journey', undefined>;

export type RootStackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & ReaderRoutes &
  GroupRoutes &
  ImportRoutes &
  JourneyRoutes &
  NoteRoutes &
  OnboardingRoutes &
  PlanRoutes &
  PrayerRoutes &
  SearchRoutes &
  SettingsRoutes &
  StudyRoutes &
  WordRoutes;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;
