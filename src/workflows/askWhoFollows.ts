import type { Locale } from '@/core/i18n/locale';
import { dotted } from '@/core/i18n/names';
import type { Database } from '@/db/database';
import { listProjects } from '@/db/projects';
import { confirm } from '@/stores/prompts';

/**
 * After a species or the products were edited, asks which of the projects that now differ take the
 * new values. Only the one last worked on starts ticked, so a delivered inventory is never
 * rewritten by accident.
 */
export async function askWhoFollows(
  db: Database,
  projectIds: readonly string[],
  { t, format }: Locale,
): Promise<string[]> {
  if (projectIds.length === 0) return [];
  const projects = await db.read(listProjects);
  let ticked = projectIds.filter((id) => id === projects[0]?.id);
  const items = projects
    .filter(({ id }) => projectIds.includes(id))
    .map(({ id, name, treeCount, updatedAt }) => ({
      id,
      label: name,
      hint: dotted(t.terms.treeCount(treeCount), t.projects.edited(format.date(updatedAt))),
    }));
  const { title, message, apply, none } = t.projects.follow;
  const ticks = { items, ticked, onChange: (ids: string[]) => (ticked = ids) };
  return (await confirm({
    title,
    message,
    ticks,
    label: apply,
    kind: 'primary',
    dismissLabel: none,
  }))
    ? ticked
    : [];
}
