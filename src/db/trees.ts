import { eq } from 'drizzle-orm';

import { Refusal } from '@/core/Refusal';
import type { Species } from '@/model/species';
import type { Tree } from '@/model/tree';

import { checkAreas } from './areaRules';
import type { Database, Sql } from './database';
import { editProject } from './editProject';
import { adoptSpecies } from './projectSpecies';
import { insertRows } from './rows';
import { trees } from './schema';

type TreeKey = Pick<Tree, 'id' | 'projectId' | 'plotId'>;
export type TreeChanges = Partial<Omit<Tree, keyof TreeKey | 'unitId' | 'updatedAt'>>;

/**
 * A plot is measured from its first tree on. When its last one goes, it is planned again, or empty
 * if it was marked so: a tree added by mistake must not take a zero out of the sample.
 */
async function settlePlot(sql: Sql, plotId: string | null): Promise<void> {
  if (plotId === null) return;
  await sql.raw(
    `update plots set measured_at = iif(tree_count > 0, ?2, null)
     where id = ?1 and not is_empty and (tree_count > 0) = (measured_at is null)`,
    [plotId, new Date().toISOString()],
  );
}

/** Stores a new tree. `species` is needed where the project may not have its copy yet. */
export function addTree(db: Database, tree: Tree, species?: Species): Promise<void> {
  return editProject(db, tree.projectId, async (sql) => {
    if (species) await adoptSpecies(sql, tree.projectId, species);
    const others = await sql.raw('select 1 from trees where unit_id = ? limit 1', [tree.unitId]);
    await insertRows(sql, trees, [{ ...tree, updatedAt: new Date().toISOString() }]);
    if (others.length === 0) await checkAreas(sql, tree.projectId);
    await settlePlot(sql, tree.plotId);
  });
}

export function updateTree(
  db: Database,
  tree: TreeKey,
  changes: TreeChanges,
  species?: Species,
): Promise<void> {
  return editProject(db, tree.projectId, async (sql) => {
    if (species) await adoptSpecies(sql, tree.projectId, species);
    const changed = await sql
      .update(trees)
      .set({ ...changes, updatedAt: new Date().toISOString() })
      .where(eq(trees.id, tree.id))
      .returning({ id: trees.id });
    if (changed.length === 0) throw new Refusal('treeGone', ({ t }) => t.common.missingText);
    if ('dbhCm' in changes) await settlePlot(sql, tree.plotId);
  });
}

export function deleteTree(db: Database, tree: TreeKey): Promise<void> {
  return editProject(db, tree.projectId, async (sql) => {
    await sql.delete(trees).where(eq(trees.id, tree.id));
    await settlePlot(sql, tree.plotId);
  });
}

/** Removes a draft that holds nothing at all, as when a digit was typed and rubbed out. */
export async function dropBlankTree(db: Database, tree: TreeKey): Promise<void> {
  await editProject(db, tree.projectId, (sql) =>
    sql.raw(
      `delete from trees where id = ?1 and notes = '' and not dead
         and coalesce(dbh_cm, height_m, merch_height_m, quality, lat, draft) is null
         and not exists (select 1 from photos where tree_id = ?1)
         and not exists (select 1 from taper_points where tree_id = ?1)`,
      [tree.id],
    ),
  );
}
