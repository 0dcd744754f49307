import { and, desc, eq, inArray, sql as expression, type SQL } from 'drizzle-orm';

import { following } from '@/model/coefficients';
import { speciesSchema, UNIDENTIFIED, type Species } from '@/model/species';

import type { Database, Sql } from './database';
import { editProject, markEdited } from './editProject';
import { columnsOf } from './rows';
import { projects, projectSpecies, trees } from './schema';

/** The project's copies of its species, or of those named, by id. */
export async function readProjectSpecies(
  sql: Sql,
  projectId: string,
  ids?: readonly string[],
): Promise<Map<string, Species>> {
  const rows = await sql
    .select(columnsOf(projectSpecies, speciesSchema))
    .from(projectSpecies)
    .where(
      and(
        eq(projectSpecies.projectId, projectId),
        ids && inArray(projectSpecies.id, [...new Set(ids)]),
      ),
    );
  return new Map(rows.map((species) => [species.id, species]));
}

/** Gives the project its own copy of a species. A copy that it already has is left as it is. */
export async function adoptSpecies(sql: Sql, projectId: string, species: Species): Promise<void> {
  await sql
    .insert(projectSpecies)
    .values({ ...species, projectId })
    .onConflictDoNothing();
}

export interface SpeciesCopy {
  projectId: string;
  projectName: string;
  species: Species;
  /** Some tree is of this species, if only a draft. */
  inUse: boolean;
}

const HAS_TREES = expression`exists (select 1 from ${trees}
  where ${trees.projectId} = ${projectSpecies.projectId} and ${trees.speciesId} = ${projectSpecies.id})`.mapWith(
  Boolean,
);

/** The ids of the species that any tree is of, those of the last edited project first. */
export async function listSpeciesInUse(sql: Sql): Promise<string[]> {
  const rows = await sql
    .select({ id: projectSpecies.id })
    .from(projectSpecies)
    .innerJoin(projects, eq(projects.id, projectSpecies.projectId))
    .where(HAS_TREES)
    .orderBy(desc(projects.updatedAt), projectSpecies.scientific);
  return [...new Set(rows.map(({ id }) => id))];
}

/** Every project's copies, or those of one species; the last edited project's first. */
export function listCopies(sql: Sql, speciesId?: string): PromiseLike<SpeciesCopy[]> {
  return sql
    .select({
      projectId: projectSpecies.projectId,
      projectName: projects.name,
      species: columnsOf(projectSpecies, speciesSchema),
      inUse: HAS_TREES,
    })
    .from(projectSpecies)
    .innerJoin(projects, eq(projects.id, projectSpecies.projectId))
    .where(speciesId === undefined ? undefined : eq(projectSpecies.id, speciesId))
    .orderBy(desc(projects.updatedAt), projectSpecies.scientific);
}

/** A project's trees of each species, by its id. Drafts are not counted. */
export async function countTreesBySpecies(
  sql: Sql,
  projectId: string,
): Promise<Map<string, number>> {
  // All less the drafts, because each of those counts has an index and so reads no measured tree.
  const rows = await sql.raw(
    `select species_id, sum(trees) from (
       select species_id, count(*) as trees from trees where project_id = ?1 group by species_id
       union all
       select species_id, -(dbh_cm is null) from trees indexed by trees_unfinished
       where project_id = ?1 and (dbh_cm is null or draft is not null)
     ) group by species_id`,
    [projectId],
  );
  return new Map(rows as [string, number][]);
}

const copyKey = (projectId: string, id: string): SQL | undefined =>
  and(eq(projectSpecies.projectId, projectId), eq(projectSpecies.id, id));

/** Replaces one project's copy of a species. */
export async function saveCopy(db: Database, projectId: string, species: Species): Promise<void> {
  await editProject(db, projectId, (sql) =>
    sql.update(projectSpecies).set(species).where(copyKey(projectId, species.id)),
  );
}

/** Gives these projects' copies the current names and values. Their overrides stay. */
export function followSpecies(
  db: Database,
  projectIds: readonly string[],
  current: readonly Species[],
): Promise<void> {
  return db.write(async (sql) => {
    for (const projectId of projectIds) {
      const copies = await readProjectSpecies(sql, projectId);
      for (const species of current) {
        const copy = copies.get(species.id);
        if (!copy) continue;
        await sql
          .update(projectSpecies)
          .set(following(copy, species))
          .where(copyKey(projectId, copy.id));
      }
      await markEdited(db, sql, projectId);
    }
  });
}

/** Removes a copy that no tree needs. Every project keeps "Unidentified". */
export async function dropUnusedCopy(sql: Sql, projectId: string, id: string): Promise<void> {
  if (id === UNIDENTIFIED.id) return;
  await sql.raw(
    `delete from project_species where project_id = ?1 and id = ?2
       and not exists (select 1 from trees where project_id = ?1 and species_id = ?2)`,
    [projectId, id],
  );
}

/** Moves all of a project's trees from one species to another. */
export function replaceSpecies(
  db: Database,
  projectId: string,
  fromId: string,
  to: Species,
): Promise<void> {
  return editProject(db, projectId, async (sql) => {
    await adoptSpecies(sql, projectId, to);
    await sql
      .update(trees)
      .set({ speciesId: to.id, updatedAt: new Date().toISOString() })
      .where(and(eq(trees.projectId, projectId), eq(trees.speciesId, fromId)));
    await dropUnusedCopy(sql, projectId, fromId);
  });
}
