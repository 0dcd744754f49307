import type { BackupServices } from './types';

export const backupServices: BackupServices = {};
