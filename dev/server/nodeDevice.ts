import { QueryClient } from '@tanstack/react-query';

import type { BackupApi } from '@/services/backup/types';
import type { Transfer } from '@/workflows/backup/transfer';
import { storeBundle } from '@/workflows/projectFile/storeBundle';

import { databaseWith } from '../memorySqlite';
import type { Photographed } from '../samples/photographed';

/** All that a backup or restore needs, on Node and in memory, holding these projects. */
export async function nodeDevice(
  backupApi: BackupApi,
  projects: Photographed[] = [],
): Promise<Transfer> {
  const files = new Map<string, Uint8Array>();
  const photoFiles: Transfer['photoFiles'] = {
    read: (path) => Promise.resolve(files.get(path) ?? null),
    write: (path, jpeg) => Promise.resolve(void files.set(path, jpeg)),
  };
  const db = await databaseWith();
  for (const { bundle, pictures } of projects) {
    const readPhoto = (id: string) => Promise.resolve(pictures.get(id) ?? null);
    await storeBundle(db, photoFiles, bundle, { mode: 'replace', readPhoto });
  }
  return {
    db,
    photoFiles,
    backupApi,
    connection: { isOnline: () => Promise.resolve(true) },
    queryClient: new QueryClient({ defaultOptions: { mutations: { retryDelay: 1 } } }),
  };
}
