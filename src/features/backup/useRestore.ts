import { router } from 'expo-router';

import { useLocale } from '@/core/i18n/useLocale';
import { countUnsentPhotos } from '@/db/backupState';
import { readProject } from '@/db/projects';
import type { BackupVersion } from '@/model/api';
import { choose, inform, toast } from '@/stores/prompts';
import { restore } from '@/workflows/backup/restore';
import { copyName } from '@/workflows/projectFile/copyBundle';
import { asSteps } from '@/workflows/projectFile/progress';
import type { Placement } from '@/workflows/projectFile/storeBundle';
import { useAttempt } from '@/workflows/useAttempt';
import { useTask, type Task } from '@/workflows/useTask';

import { forgetRefusal } from './backupRun';
import { useServer, withAccount } from './useServer';

interface Restoring {
  task: Task;
  /** Restores a version, then opens its project. */
  start: (version: BackupVersion, mode: Placement['mode']) => void;
  /** Does the same, but where the device has the project, first asks whether to replace it. */
  offer: (version: BackupVersion) => void;
}

export function useRestore(): Restoring {
  const { t, format } = useLocale();
  const words = t.backup.restoring;
  const server = useServer();
  const task = useTask();
  const attempt = useAttempt();

  const start: Restoring['start'] = (version, mode) =>
    task.start(async (report, signal) => {
      await report({ label: words.downloading(version.name), fraction: 0 });
      const placement = { mode, name: copyName(version.name, t) };
      const { projectId, missingPhotos } = await withAccount(server, () =>
        restore({ ...server, signal }, version, placement, asSteps(report, t)),
      );
      if (mode === 'replace') forgetRefusal(projectId);
      if (router.canDismiss()) router.dismissAll();
      router.navigate('/');
      router.push(`/project/${projectId}`);
      if (missingPhotos === 0) toast(words.done);
      else void inform(words.done, words.withoutPictures(missingPhotos));
    });

  async function offer(version: BackupVersion): Promise<void> {
    const local = await server.db.read((sql) => readProject(sql, version.projectId));
    if (!local) return start(version, 'replace');
    const unsentPhotos = await server.db.read(countUnsentPhotos);
    const allSent = local.syncState === 'backedUp' && !unsentPhotos.has(local.id);
    const mode = await choose({
      title: words.replaceTitle(local.name),
      message: [
        words.onDevice(t.terms.treeCount(local.treeCount), format.dateTime(local.updatedAt)),
        words.inBackup(t.terms.treeCount(version.treeCount), format.dateTime(version.uploadedAt)),
        allSent ? words.nothingUnsent : words.losesWork,
      ].join('\n\n'),
      options: [
        { key: 'copy', label: t.projectFile.keepBoth },
        { key: 'replace', label: t.projectFile.replace, kind: 'danger' },
      ],
    });
    if (mode) start(version, mode);
  }

  return { task, start, offer: (version) => attempt(() => offer(version)) };
}
