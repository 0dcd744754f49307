import type { ReactElement, ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useLocale } from '@/core/i18n/useLocale';
import { explainFailure } from '@/core/Refusal';
import { BackupError, isPassing } from '@/services/backup/BackupError';

import { useBackupRun } from './backupRun';
import { ConflictCard } from './ConflictCard';

/** Why the last backup stopped short. */
export function BackupFailure(): ReactNode {
  const locale = useLocale();
  const failure = useBackupRun((run) => run.failure);
  if (!failure) return null;
  const cause = explainFailure(failure, locale);
  return isPassing(failure) ? (
    <Notice kind="warning" text={locale.t.backup.willResume(cause)} />
  ) : (
    <Notice kind="danger" text={cause} />
  );
}

/** The projects and photos that the last backup could not send. */
export function LeftBehind(): ReactElement {
  const locale = useLocale();
  const words = locale.t.backup;
  const { refused, failedPhotos } = useBackupRun();
  return (
    <>
      {refused.map(({ projectId, name, error }) =>
        error instanceof BackupError && error.latest ? (
          <ConflictCard key={projectId} name={name} other={error.latest} />
        ) : (
          <Notice
            key={projectId}
            kind="danger"
            text={words.projectRefused(name, explainFailure(error, locale))}
          />
        ),
      )}
      {failedPhotos > 0 && <Notice kind="warning" text={words.photosFailed(failedPhotos)} />}
    </>
  );
}
