export type OnboardingRoutes = {
  Welcome: undefined;
  LockSetup: undefined;
  NotificationSetup: undefined;
};
