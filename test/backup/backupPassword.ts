export const BACKUP_PASSWORD = 'sheaf-fixture';
