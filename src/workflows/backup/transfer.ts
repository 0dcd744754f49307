import { MutationObserver, type QueryClient } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { BackupError, failedWith, isPassing } from '@/services/backup/BackupError';
import type { BackupApi, Connection } from '@/services/backup/types';
import type { PhotoFiles } from '@/services/field/types';

/** What a backup or a restore works with. */
export interface Transfer {
  db: Database;
  photoFiles: Pick<PhotoFiles, 'read' | 'write'>;
  backupApi: BackupApi;
  connection: Pick<Connection, 'isOnline'>;
  queryClient: QueryClient;
  /** Stops it, in mid-request if need be. */
  signal?: AbortSignal;
}

const RETRIES = 3;

/** Makes one call to the server, and after a passing failure makes it again, at growing intervals. */
export function request<Result>(
  { backupApi, connection, queryClient, signal }: Transfer,
  call: (api: BackupApi, signal?: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const observer = new MutationObserver(queryClient, {
    async mutationFn() {
      if (signal?.aborted) throw new BackupError('unreachable');
      if (!(await connection.isOnline())) throw new BackupError('offline');
      return call(backupApi, signal);
    },
    retry: (failures, error) =>
      failures < RETRIES && isPassing(error) && !failedWith(error, 'offline') && !signal?.aborted,
    networkMode: 'always',
    // The cache would otherwise hold every photo for minutes.
    gcTime: 0,
  });
  return observer.mutate().finally(() => observer.reset());
}
