import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useLocale } from '@/core/i18n/useLocale';
import { BackupError } from '@/services/backup/BackupError';
import { useAttempt } from '@/workflows/useAttempt';

import { useBackupRun } from './backupRun';
import { followAccount, rereadAccount, useServer, useServerUrl, type Server } from './useServer';

async function signIn(server: Server, serverUrl: string, language: string): Promise<void> {
  if (!(await server.connection.isOnline())) throw new BackupError('offline');
  const account = await server.accounts.signIn(serverUrl, language);
  if (!account) return;
  await followAccount(server, account.id);
  useBackupRun.setState({ failure: null });
  await rereadAccount(server);
}

/** Where the app knows no server yet, it asks for one first. */
export function SignInButton(): ReactElement {
  const { t, language } = useLocale();
  const server = useServer();
  const serverUrl = useServerUrl();
  const attempt = useAttempt();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (url: string) => signIn(server, url, language),
    networkMode: 'always',
    gcTime: 0,
  });
  return (
    <Button
      icon={LogIn}
      label={t.backup.signIn}
      busy={isPending}
      onPress={() =>
        serverUrl ? attempt(() => mutateAsync(serverUrl)) : router.push('/backup-server')
      }
    />
  );
}
