export type StudyRoutes = {
  StudySetup: undefined;
  StudySession: undefined;
  Reflection: { sessionId: string };
  BlockedApps: undefined;
};
