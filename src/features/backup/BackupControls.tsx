import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flow';
import { ProgressBar } from '@/components/Progress';
import { Text } from '@/components/Text';
import type { Dictionary } from '@/core/i18n/translations/en';
import { useLocale } from '@/core/i18n/useLocale';
import { countUnsentPhotos, listBackupStates } from '@/db/backupState';
import { useBackupMemory } from '@/stores/backup';
import type { BackupProgress } from '@/workflows/backup/backUp';
import { useStored } from '@/workflows/useDatabase';
import type { TaskStep } from '@/workflows/useTask';

import { BackupFailure } from './BackupProblems';
import { startBackup, stopBackup, useBackupRun } from './backupRun';
import { useServer } from './useServer';

function stepOf(progress: BackupProgress | null, { backup: { steps } }: Dictionary): TaskStep {
  if (!progress) return { label: steps.connecting, fraction: 0 };
  const { name, done, total } = progress;
  return name === undefined
    ? { label: steps.photo(done + 1, total), fraction: (1 + done / total) / 2 }
    : { label: steps.project(name), fraction: (done + 0.5) / total / 2 };
}

/** Where the backup stands, and the button that starts it. */
export function BackupControls(): ReactElement {
  const { t } = useLocale();
  const server = useServer();
  const { running, progress } = useBackupRun();
  return (
    <Card>
      {running ? <ProgressBar {...stepOf(progress, t)} /> : <Standing />}
      <BackupFailure />
      {running ? (
        <Button kind="secondary" label={t.common.cancel} onPress={() => void stopBackup()} />
      ) : (
        <Button icon={CloudUpload} label={t.backup.now} onPress={() => void startBackup(server)} />
      )}
    </Card>
  );
}

function Standing(): ReactNode {
  const { t, format } = useLocale();
  const words = t.backup;
  const lastBackupAt = useBackupMemory((memory) => memory.lastBackupAt);
  const { data } = useStored(['backupStanding'], async (sql) => {
    const states = await listBackupStates(sql);
    const unsent = await countUnsentPhotos(sql);
    const due = states.filter(({ id, syncState }) => syncState !== 'backedUp' || unsent.has(id));
    return { all: states.length, due: due.length };
  });
  const settled = data?.all === 0 ? words.nothingToSend : words.allSent;
  return (
    <Column gap="none">
      <Text strong aria-live="polite">
        {data && (data.due > 0 ? words.projectsToSend(data.due) : settled)}
      </Text>
      <Text variant="secondary" tone="muted">
        {lastBackupAt ? words.last(format.dateTime(lastBackupAt)) : words.never}
      </Text>
    </Column>
  );
}
