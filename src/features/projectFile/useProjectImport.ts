import { router } from 'expo-router';
import { useState } from 'react';

import { useLocale } from '@/core/i18n/useLocale';
import { countTreesAhead } from '@/db/bundles';
import { readProject, type StoredProject } from '@/db/projects';
import { useServices } from '@/services/useServices';
import { confirm, inform, toast } from '@/stores/prompts';
import { copyName } from '@/workflows/projectFile/copyBundle';
import { asSteps, type OnProgress } from '@/workflows/projectFile/progress';
import { readProjectFile, type ProjectFile } from '@/workflows/projectFile/readProjectFile';
import { storeBundle, type Placement } from '@/workflows/projectFile/storeBundle';
import { useAttempt } from '@/workflows/useAttempt';
import { useDatabase } from '@/workflows/useDatabase';
import { useTask, type Task } from '@/workflows/useTask';

export type Version = Pick<StoredProject, 'name' | 'treeCount' | 'updatedAt'>;

/** A file whose project this device already has, and the two ways to settle that. */
export interface Clash {
  onDevice: Version;
  inFile: Version;
  replace: () => void;
  keepBoth: () => void;
}

const versionIn = ({ bundle: { project, trees } }: ProjectFile): Version => ({
  ...project,
  treeCount: trees.filter(({ dbhCm }) => dbhCm !== null).length,
});

export const editedAfter = (one: Version, other: Version): boolean =>
  Date.parse(one.updatedAt) > Date.parse(other.updatedAt);

export function useProjectImport(): { task: Task; clash: Clash | null; choose: () => void } {
  const { t } = useLocale();
  const words = t.projectFile;
  const db = useDatabase();
  const { picker, photoFiles } = useServices();
  const task = useTask();
  const attempt = useAttempt();
  const [clash, setClash] = useState<Clash | null>(null);

  async function store(
    file: ProjectFile,
    placement: Placement,
    onProgress: OnProgress,
  ): Promise<void> {
    const storing = { ...placement, readPhoto: file.readPhoto, onProgress };
    const { projectId, missingPhotos } = await storeBundle(db, photoFiles, file.bundle, storing);
    router.dismissTo('/');
    router.push(`/project/${projectId}`);
    if (missingPhotos === 0) toast(words.imported);
    else void inform(words.imported, words.withoutPictures(missingPhotos));
  }

  function clashOf(file: ProjectFile, onDevice: Version): Clash {
    const inFile = versionIn(file);
    const settle = (placement: Placement): void =>
      task.start((report) => store(file, placement, asSteps(report, t)));
    async function replace(): Promise<void> {
      const trees = await db.read((sql) => countTreesAhead(sql, file.bundle));
      const message = trees > 0 ? words.losesTrees(trees) : words.losesEdits;
      const question = { title: words.loseWorkTitle, message, label: words.replace };
      // A file that was edited later may still lack plots, taper or photos that were added here.
      const identical = trees === 0 && onDevice.updatedAt === inFile.updatedAt;
      if (identical || (await confirm(question))) settle({ mode: 'replace' });
    }
    return {
      onDevice,
      inFile,
      keepBoth: () => settle({ mode: 'copy', name: copyName(inFile.name, t) }),
      replace: () => attempt(replace),
    };
  }

  async function choose(): Promise<void> {
    const picked = await picker.pick('project');
    if (!picked) return;
    task.start(async (report) => {
      const onProgress = asSteps(report, t);
      const file = await readProjectFile(picked, onProgress);
      const existing = await db.read((sql) => readProject(sql, file.bundle.project.id));
      if (existing) setClash(clashOf(file, existing));
      else await store(file, { mode: 'replace' }, onProgress);
    });
  }

  return { task, clash, choose: () => attempt(choose) };
}
