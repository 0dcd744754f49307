import { useEffect, useEffectEvent } from 'react';

import { useLocale } from '@/core/i18n/useLocale';
import { useServices } from '@/services/useServices';
import { useBackupMemory } from '@/stores/backup';
import { toast } from '@/stores/prompts';

import { startBackup } from './backupRun';
import { useAccount, useServer } from './useServer';

/** A server that comes back, or a signal that gets stronger, sends no news of it. */
const TRY_AGAIN_MS = 60_000;

/** Finishes what a lost connection or a closed app cut short: a backup, and telling of a sign-out. */
export function BackupResumer(): null {
  const words = useLocale().t.backup;
  const { connection } = useServices();
  const server = useServer();
  const accountId = useAccount().data?.id;

  const catchUp = useEffectEvent(async () => {
    await useBackupMemory.loaded;
    if (!(await connection.isOnline())) return;
    void server.accounts.sendSignOuts();
    if (!accountId || !useBackupMemory.getState().unfinished) return;
    const ending = await startBackup(server);
    if (ending === 'complete') toast(words.finished);
    if (ending === 'troubled') toast(words.needsAttention);
  });

  useEffect(() => {
    const timer = setInterval(() => void catchUp(), TRY_AGAIN_MS);
    const unsubscribe = connection.onChange(() => void catchUp());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [connection, accountId]);
  return null;
}
