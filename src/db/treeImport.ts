import { eq } from 'drizzle-orm';

import type { Plot } from '@/model/project';
import type { ProjectData } from '@/model/projectData';

import { checkAreas } from './areaRules';
import type { Database, Sql } from './database';
import { markEdited } from './editProject';
import { readProjectSpecies } from './projectSpecies';
import { insertRows } from './rows';
import { plots, projects, projectSpecies, trees, units } from './schema';

/** What a tree list adds to a project. Species that it has already keep their values. */
export interface Additions extends Pick<ProjectData, 'species' | 'units' | 'plots' | 'trees'> {
  projectId: string;
  areaHa: number;
  /** Plots that were there before, as they now are. */
  changedPlots: Plot[];
}

const TREES_PER_STEP = 10_000;

/** Stores them inside the caller's transaction. `onStep` is awaited with the share of trees done. */
export async function storeAdditions(
  db: Database,
  sql: Sql,
  added: Additions,
  onStep: (fraction: number) => Promise<void>,
): Promise<void> {
  const { projectId, areaHa } = added;
  const held = await readProjectSpecies(sql, projectId);
  const copies = added.species.filter(({ id }) => !held.has(id));

  await sql.update(projects).set({ areaHa }).where(eq(projects.id, projectId));
  await insertRows(
    sql,
    projectSpecies,
    copies.map((species) => ({ ...species, projectId })),
  );
  await insertRows(sql, units, added.units);
  await insertRows(sql, plots, added.plots);
  for (const { id, isEmpty, measuredAt, lat, lon } of added.changedPlots) {
    await sql.update(plots).set({ isEmpty, measuredAt, lat, lon }).where(eq(plots.id, id));
  }
  for (let start = 0; start < added.trees.length; start += TREES_PER_STEP) {
    await onStep(start / added.trees.length);
    await insertRows(sql, trees, added.trees.slice(start, start + TREES_PER_STEP));
  }
  await checkAreas(sql, projectId);
  await markEdited(db, sql, projectId);
}

/** The name of a project with just this many stems and this sum of DBH, if there is one. */
export async function findProjectHolding(
  sql: Sql,
  { stems, dbhSumCm }: { stems: number; dbhSumCm: number },
): Promise<string | null> {
  const rows = await sql.raw(
    `select name from projects p
     where case when (select total(tree_count) from units where project_id = p.id) = ?1
       then abs((select total(dbh_cm) from trees where project_id = p.id) - ?2) < 0.001 end
       and ?1 > 0
     limit 1`,
    [stems, dbhSumCm],
  );
  return (rows[0]?.[0] as string | undefined) ?? null;
}
