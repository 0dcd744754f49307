import { failedWith } from '@/services/backup/BackupError';
import { request } from '@/workflows/backup/transfer';

import { stopBackup } from './backupRun';
import { followAccount, rereadAccount, withAccount, type Server } from './useServer';

export async function signOut(server: Server): Promise<void> {
  await stopBackup();
  await server.accounts.signOut();
  await rereadAccount(server);
}

export async function deleteAccount(server: Server): Promise<void> {
  await stopBackup();
  await withAccount(server, () => request(server, (api) => api.deleteAccount())).catch(
    (error: unknown) => {
      // An earlier try went through, and only its reply was lost.
      if (!failedWith(error, 'accountDeleted')) throw error;
    },
  );
  await followAccount(server, null);
  await signOut(server);
}
