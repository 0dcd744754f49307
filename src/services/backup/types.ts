export type BackupServices = object;
