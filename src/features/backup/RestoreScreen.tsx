import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Loaded, Spinner } from '@/components/Loaded';
import { TaskControls } from '@/components/Progress';
import { Body, Footer, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/i18n/useLocale';
import type { Account, BackupList } from '@/model/api';
import { request } from '@/workflows/backup/transfer';

import { SignInButton } from './SignInButton';
import { useRestore } from './useRestore';
import { useAccount, useServer, withAccount } from './useServer';
import { VersionList } from './VersionList';

export function RestoreScreen(): ReactElement {
  const words = useLocale().t.backup;
  const { data: account, isPending } = useAccount();
  return (
    <Screen title={words.restore} subtitle={account?.email} back="/settings">
      {isPending && <Spinner />}
      {account && <AccountBackups account={account} />}
      {!account && !isPending && (
        <>
          <EmptyState drawing="forest" title={words.restoring.signIn} text={words.invitation} />
          <Footer>
            <SignInButton />
          </Footer>
        </>
      )}
    </Screen>
  );
}

function AccountBackups({ account }: { account: Account }): ReactElement {
  const words = useLocale().t.backup.restoring;
  const server = useServer();
  const query = useQuery({
    queryKey: ['backups', account.id],
    queryFn: ({ signal }) =>
      withAccount(server, () => request({ ...server, signal }, (api) => api.list(signal))),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    // A failed refresh would take the list away, and with it a restore under way.
    refetchOnWindowFocus: false,
  });
  return (
    <Loaded query={query}>
      {(list) =>
        list.projects.length > 0 ? (
          <Backups {...list} />
        ) : (
          <EmptyState drawing="stump" title={words.emptyTitle} text={words.emptyText} />
        )
      }
    </Loaded>
  );
}

function Backups({ projects, usedBytes, quotaBytes }: BackupList): ReactElement {
  const { t, format } = useLocale();
  const words = t.backup.restoring;
  const { task, offer } = useRestore();
  const megabytes = (bytes: number): string => format.number(Math.ceil(bytes / 1e6));
  return (
    <>
      <Body>
        <Text tone="muted">{words.choose}</Text>
        {projects.map(({ projectId, versions }) => (
          <VersionList
            key={projectId}
            versions={versions}
            disabled={task.step !== null}
            onChoose={offer}
          />
        ))}
      </Body>
      <Footer>
        <TaskControls task={task}>
          <Text variant="secondary" tone="muted" align="center">
            {words.usage(megabytes(usedBytes), megabytes(quotaBytes))}
          </Text>
        </TaskControls>
      </Footer>
    </>
  );
}
