export type SettingsRoutes = {
  Settings: undefined;
  Restore: undefined;
};
