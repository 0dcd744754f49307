import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/core/i18n/useLocale';
import { Refusal } from '@/core/Refusal';
import { BackupError } from '@/services/backup/BackupError';
import { useServices } from '@/services/useServices';
import { useBackupMemory } from '@/stores/backup';
import { useEntryForm } from '@/workflows/forms/useEntryForm';

import { signOut } from './accountChanges';
import { readServerAddress } from './readServerAddress';
import { useAccount, useServer, useServerUrl } from './useServer';

export function ServerScreen(): ReactElement {
  const { t } = useLocale();
  const words = t.backup.address;
  const { defaultServerUrl } = useServices();
  const server = useServer();
  const current = useServerUrl();
  const { data: account } = useAccount();
  const form = useEntryForm({ url: { start: () => current ?? '', read: readServerAddress } });
  const field = form.field('url');

  async function save({ url }: { url: string }): Promise<void> {
    if (url === current) return;
    if (!(await server.connection.isOnline())) throw new BackupError('offline');
    if (!(await server.accounts.isServer(url))) throw new Refusal('noServer', () => words.silent);
    await signOut(server);
    useBackupMemory.setState({ serverUrl: url === defaultServerUrl ? null : url });
  }

  return (
    <FormScreen
      title={t.backup.server}
      back="/settings"
      form={form}
      submitLabel={t.common.done}
      onSubmit={() => form.submit(save)}
    >
      <TextField
        label={words.label}
        hint={words.hint}
        placeholder="backup.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...field}
      />
      {account && <Notice text={words.signsOut} />}
      {defaultServerUrl && field.value !== defaultServerUrl && (
        <Button kind="quiet" label={words.reset} onPress={() => field.onChange(defaultServerUrl)} />
      )}
    </FormScreen>
  );
}
