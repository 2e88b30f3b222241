import type { PlanDayKey } from '../Plan';
import type { VerseRef } from '../VerseRef';

export type StudyRoutes = {
  StudySetup: { passages?: VerseRef[]; planDay?: PlanDayKey } | undefined;
  StudySession: undefined;
  ReflectionList: undefined;
  Reflection: { sessionId: string };
  BlockedApps: undefined;
};
