import { and, eq, inArray } from 'drizzle-orm';

import { speciesSchema, type Species } from '@/model/species';

import type { Sql } from './database';
import { columnsOf } from './rows';
import { projectSpecies } from './schema';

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
