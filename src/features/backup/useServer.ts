import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { forgetBackups } from '@/db/backupState';
import { BackupError, failedWith } from '@/services/backup/BackupError';
import type { Accounts, SignedIn } from '@/services/backup/types';
import { useServices } from '@/services/useServices';
import { useBackupMemory } from '@/stores/backup';
import type { Transfer } from '@/workflows/backup/transfer';
import { useDatabase } from '@/workflows/useDatabase';

export type Server = Transfer & { accounts: Accounts };

export function useServer(): Server {
  const { accounts, backupApi, connection, photoFiles } = useServices();
  const db = useDatabase();
  const queryClient = useQueryClient();
  return { accounts, backupApi, connection, photoFiles, db, queryClient };
}

export function useServerUrl(): string | null {
  const { defaultServerUrl } = useServices();
  const chosen = useBackupMemory(({ serverUrl }) => serverUrl);
  // On iOS a sign-in outlasts reinstalling the app, and the setting does not.
  return useAccount().data?.serverUrl ?? chosen ?? defaultServerUrl;
}

const ACCOUNT = { queryKey: ['account'] };

/** Its data is null while nobody is signed in. */
export function useAccount(): UseQueryResult<SignedIn | null> {
  const { accounts } = useServices();
  return useQuery({ ...ACCOUNT, queryFn: accounts.current, networkMode: 'always', retry: false });
}

export const rereadAccount = ({ queryClient }: Server): Promise<void> =>
  queryClient.invalidateQueries(ACCOUNT);

/** What was backed up to one account is not in another, nor anywhere once it is deleted. */
export async function followAccount({ db }: Server, accountId: string | null): Promise<void> {
  await useBackupMemory.loaded;
  if (accountId !== null && useBackupMemory.getState().accountId === accountId) return;
  await db.write(forgetBackups);
  useBackupMemory.setState({ accountId, lastBackupAt: null, unfinished: false });
}

/** Runs work that needs the account, and takes note if the server says that it is signed out or gone. */
export async function withAccount<T>(server: Server, work: () => Promise<T>): Promise<T> {
  try {
    const account = await server.accounts.current();
    if (!account) throw new BackupError('signedOut');
    await followAccount(server, account.id);
    return await work();
  } catch (error) {
    if (failedWith(error, 'accountDeleted')) await followAccount(server, null);
    if (failedWith(error, 'accountDeleted', 'signedOut')) {
      await server.accounts.signOut();
      await rereadAccount(server);
    }
    throw error;
  }
}
