import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { TaskControls } from '@/components/Progress';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/i18n/useLocale';
import type { BackupVersion } from '@/model/api';

import { startBackup } from './backupRun';
import { useRestore } from './useRestore';
import { useServer } from './useServer';

/** A project that was not backed up, because the server has a version that it does not include. */
export function ConflictCard({
  name,
  other,
}: {
  name: string;
  other: BackupVersion;
}): ReactElement {
  const { t, format } = useLocale();
  const words = t.backup.conflict;
  const server = useServer();
  const { task, start } = useRestore();
  return (
    <Card>
      <Notice kind="danger" text={t.backup.projectRefused(name, t.backup.errors.conflict)} />
      <Text variant="secondary">
        {words.explanation(format.dateTime(other.uploadedAt), t.terms.treeCount(other.treeCount))}
      </Text>
      <TaskControls task={task}>
        <>
          <Button kind="secondary" label={words.copy} onPress={() => start(other, 'copy')} />
          <Button
            kind="secondary"
            label={words.onTop}
            onPress={() => void startBackup(server, other)}
          />
        </>
      </TaskControls>
    </Card>
  );
}
