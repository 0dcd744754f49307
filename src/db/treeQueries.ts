import { and, asc, desc, eq, isNull, sql as expression, type SQL } from 'drizzle-orm';

import type { Tree, TreePlace } from '@/model/tree';

import type { Sql } from './database';
import { trees } from './schema';

// Every query here walks an index, so it costs the same with ten trees as with 100,000.

const inPlace = ({ unitId, plotId }: TreePlace): SQL | undefined =>
  and(eq(trees.unitId, unitId), plotId === null ? isNull(trees.plotId) : eq(trees.plotId, plotId));

export async function readTree(sql: Sql, id: string): Promise<Tree | null> {
  const [tree] = await sql.select().from(trees).where(eq(trees.id, id));
  return tree ?? null;
}

/** A place's trees, or those with one number, highest number first. */
export function listTrees(
  sql: Sql,
  place: TreePlace,
  limit: number,
  number?: number,
): PromiseLike<Tree[]> {
  return sql
    .select()
    .from(trees)
    .where(and(inPlace(place), number === undefined ? undefined : eq(trees.number, number)))
    .orderBy(desc(trees.number), desc(trees.stem))
    .limit(limit);
}

/** The stem just before or after this one in its place. */
export async function readNeighbour(
  sql: Sql,
  tree: Tree,
  side: 'before' | 'after',
): Promise<Tree | null> {
  const order = side === 'before' ? desc : asc;
  const beyond = expression.raw(side === 'before' ? '<' : '>');
  const [found] = await sql
    .select()
    .from(trees)
    .where(and(inPlace(tree), expression`(number, stem) ${beyond} (${tree.number}, ${tree.stem})`))
    .orderBy(order(trees.number), order(trees.stem))
    .limit(1);
  return found ?? null;
}

export async function readHighestTaperPoint(sql: Sql, treeId: string): Promise<number | null> {
  const [row] = await sql.raw('select max(height_m) from taper_points where tree_id = ?', [treeId]);
  return (row?.[0] ?? null) as number | null;
}

export async function countUnfinished(
  sql: Sql,
  { projectId, unitId, plotId }: TreePlace,
): Promise<{ draft: number; halfTyped: number }> {
  const [row] = await sql.raw(
    `select count(*) - count(dbh_cm), count(dbh_cm) from trees indexed by trees_unfinished
     where (dbh_cm is null or draft is not null) and project_id = ? and unit_id = ? and plot_id is ?`,
    [projectId, unitId, plotId],
  );
  return { draft: Number(row?.[0]), halfTyped: Number(row?.[1]) };
}

/** The plot measured last, or in a census the last cutting unit with trees. */
export async function readLastWorkedPlace(sql: Sql, projectId: string): Promise<TreePlace | null> {
  const [row] = (await sql.raw(
    `select u.id, p.id from units u left join plots p on p.unit_id = u.id and p.tree_count > 0
     where u.project_id = ? and u.tree_count > 0 order by p.measured_at desc, u.position desc limit 1`,
    [projectId],
  )) as [string, string | null][];
  return row ? { projectId, unitId: row[0], plotId: row[1] } : null;
}
