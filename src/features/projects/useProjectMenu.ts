import { router } from 'expo-router';

import { useLocale } from '@/core/i18n/useLocale';
import { deleteProject, type StoredProject } from '@/db/projects';
import { choose } from '@/stores/prompts';
import { useDatabase } from '@/workflows/useDatabase';
import { useDeletion } from '@/workflows/useDeletion';

/** What can be done with a project as a whole, from its card and from its own screen. */
export function useProjectMenu(
  project: StoredProject,
  afterDeleting?: () => void,
): { open: () => void; remove: () => void } {
  const { t } = useLocale();
  const db = useDatabase();
  const askToDelete = useDeletion();
  const { id, name, treeCount } = project;

  const remove = (): void =>
    askToDelete({
      title: t.common.deleteNamed(name),
      message: t.projects.deleteMessage(treeCount),
      remove: () => deleteProject(db, id),
      done: t.projects.deleted,
      after: afterDeleting,
    });
  const open = (): void =>
    void choose<() => void>({
      title: name,
      options: [
        { label: t.projects.edit, key: () => router.push(`/project-form?id=${id}`) },
        { label: t.projects.importTrees, key: () => router.push(`/import-trees?project=${id}`) },
        { label: t.projects.delete, key: remove, kind: 'danger' },
      ],
    }).then((action) => action?.());
  return { open, remove };
}
