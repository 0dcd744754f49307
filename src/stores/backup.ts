import { rememberedStore } from './rememberedStore';

interface BackupMemory {
  /** Null: the server that the app was built for. */
  serverUrl: string | null;
  /** The account whose backups the projects' sync states describe. It outlasts a sign-out. */
  accountId: string | null;
  /** When a backup last ran to its end, unless all that it had to send was refused. */
  lastBackupAt: string | null;
  /** A backup was asked for and is still to be finished. */
  unfinished: boolean;
}

export const useBackupMemory = rememberedStore<BackupMemory>('backup', {
  serverUrl: null,
  accountId: null,
  lastBackupAt: null,
  unfinished: false,
});
