import { getTableColumns, sql as expression } from 'drizzle-orm';

import type { Species } from '@/model/species';
import type { Tree, TreePlace } from '@/model/tree';

import type { Sql } from './database';
import { readProjectSpecies } from './projectSpecies';
import { trees } from './schema';

export interface TreeLine {
  tree: Tree;
  species: Species;
  highestTaperM: number | null;
}

/** `count` of a place's stems, drafts too, from the one at index `first` in the order of their numbers. */
export async function readTreeLines(
  sql: Sql,
  { projectId, unitId, plotId }: TreePlace,
  first: number,
  count: number,
): Promise<TreeLine[]> {
  const rows = await sql
    .select({
      tree: getTableColumns(trees),
      highestTaperM: expression<
        number | null
      >`(select max(p.height_m) from taper_points p where p.tree_id = trees.id)`,
    })
    .from(trees)
    // The rows before the window are skipped in the index alone.
    .where(
      expression`rowid in (select rowid from trees where unit_id = ${unitId} and plot_id is ${plotId}
        order by number, stem limit ${count} offset ${first})`,
    )
    .orderBy(trees.number, trees.stem, expression`rowid`);
  const speciesIds = rows.map(({ tree }) => tree.speciesId);
  const species = await readProjectSpecies(sql, projectId, speciesIds);
  return rows.map((row) => ({ ...row, species: species.get(row.tree.speciesId)! }));
}

/** The index, in that order, of the first stem with this number. Null if there is none. */
export async function findTreeIndex(
  sql: Sql,
  { unitId, plotId }: TreePlace,
  number: number,
): Promise<number | null> {
  const [row] = await sql.raw(
    `select (select count(*) from trees where unit_id = ?1 and plot_id is ?2 and number < ?3)
     from trees where unit_id = ?1 and plot_id is ?2 and number = ?3 limit 1`,
    [unitId, plotId, number],
  );
  return row ? Number(row[0]) : null;
}
