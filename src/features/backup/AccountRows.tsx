import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import type { Dictionary } from '@/core/i18n/translations/en';
import { useLocale } from '@/core/i18n/useLocale';
import { listProjects } from '@/db/projects';
import { useServices } from '@/services/useServices';
import { confirm, toast } from '@/stores/prompts';
import { useAttempt } from '@/workflows/useAttempt';

import { deleteAccount, signOut } from './accountChanges';
import { useServer, type Server } from './useServer';
import { wipeDevice } from './wipeDevice';

/** Resolves to what the user wants deleted, or to null. */
async function askWhatGoes(
  { db }: Server,
  email: string,
  t: Dictionary,
): Promise<'account' | 'everything' | null> {
  const words = t.backup.deletion;
  const projects = await db.read(listProjects);
  let wipe = false;
  const agreed = await confirm({
    title: words.title,
    message: words.message(email),
    label: words.confirm,
    ticks: {
      items: [{ id: 'wipe', label: words.wipe, hint: words.wipeHint }],
      ticked: [],
      onChange: (ids) => (wipe = ids.length > 0),
    },
  });
  if (!agreed) return null;
  if (!wipe) return 'account';
  const trees = projects.reduce((sum, { treeCount }) => sum + treeCount, 0);
  const message = words.wipeMessage(projects.length, t.terms.treeCount(trees));
  const sure = await confirm({ title: words.wipeTitle, message, label: words.confirmWipe });
  return sure ? 'everything' : null;
}

export function AccountRows({ email }: { email: string }): ReactElement {
  const { t } = useLocale();
  const words = t.backup;
  const server = useServer();
  const services = useServices();
  const attempt = useAttempt();
  const deletion = useMutation({ mutationFn: deleteAccount, networkMode: 'always', gcTime: 0 });

  async function leave(): Promise<void> {
    const question = { title: words.signOutTitle, message: words.signOutMessage };
    if (await confirm({ ...question, label: words.signOut, kind: 'primary' }))
      await signOut(server);
  }

  async function remove(): Promise<void> {
    const goes = await askWhatGoes(server, email, t);
    if (!goes) return;
    await deletion.mutateAsync(server);
    if (goes === 'everything') await wipeDevice(server.db, services);
    toast(words.deletion.done[goes]);
  }

  return (
    <>
      <ListRow title={words.signOut} detail={email} onPress={() => attempt(leave)} />
      <ListRow
        title={deletion.isPending ? words.deletion.working : words.deletion.row}
        tone="danger"
        disabled={deletion.isPending}
        onPress={() => attempt(remove)}
      />
    </>
  );
}
