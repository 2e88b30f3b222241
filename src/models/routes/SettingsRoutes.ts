export type SettingsRoutes = {
  Settings: undefined;
  Backup: undefined;
  Restore: undefined;
  Erase: undefined;
  Tip: undefined;
  About: undefined;
};
