import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, Section } from '@/components/Card';
import { ListRow, RowGroup } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/i18n/useLocale';

import { AccountRows } from './AccountRows';
import { BackupControls } from './BackupControls';
import { BackupFailure, LeftBehind } from './BackupProblems';
import { SignInButton } from './SignInButton';
import { useAccount, useServerUrl } from './useServer';

export function BackupSettings(): ReactElement {
  const words = useLocale().t.backup;
  const { data: account, isPending } = useAccount();
  const serverUrl = useServerUrl();
  return (
    <Section title={words.title}>
      {account && <LeftBehind />}
      {account && <BackupControls />}
      {!account && !isPending && (
        <Card>
          <Text tone="muted">{words.invitation}</Text>
          <BackupFailure />
          <SignInButton />
        </Card>
      )}
      <RowGroup>
        {account && <ListRow title={words.restore} onPress={() => router.push('/restore')} />}
        <ListRow
          title={words.server}
          detail={serverUrl ?? words.noServer}
          onPress={() => router.push('/backup-server')}
        />
        {account && <AccountRows email={account.email} />}
      </RowGroup>
    </Section>
  );
}
