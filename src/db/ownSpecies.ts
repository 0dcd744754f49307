import { eq } from 'drizzle-orm';

import { Refusal } from '@/core/Refusal';
import { hasOverride } from '@/model/coefficients';
import type { Species } from '@/model/species';

import type { Database, Sql } from './database';
import { markEdited } from './editProject';
import { dropUnusedCopy, listCopies } from './projectSpecies';
import { insertRows } from './rows';
import { ownSpecies } from './schema';

export const listOwnSpecies = (sql: Sql): PromiseLike<Species[]> =>
  sql.select().from(ownSpecies).orderBy(ownSpecies.scientific);

export async function readOwnSpecies(sql: Sql, id: string): Promise<Species | null> {
  const [species] = await sql.select().from(ownSpecies).where(eq(ownSpecies.id, id));
  return species ?? null;
}

/** Adds a species or replaces the one with its id. Projects keep the copies that they have. */
export async function saveOwnSpecies(sql: Sql, species: Species): Promise<void> {
  await sql
    .insert(ownSpecies)
    .values(species)
    .onConflictDoUpdate({ target: ownSpecies.id, set: species });
}

/**
 * Keeps the own species among those of a project that has just arrived, unless this device has
 * them already. One with an override stays in its project, since that value is for it alone.
 */
export async function addMissingOwnSpecies(sql: Sql, species: readonly Species[]): Promise<void> {
  const known = new Set(
    (await sql.select({ id: ownSpecies.id }).from(ownSpecies)).map(({ id }) => id),
  );
  const missing = species.filter(
    (one) => one.kind === 'own' && !known.has(one.id) && !hasOverride(one),
  );
  await insertRows(sql, ownSpecies, missing);
}

/** Refuses, naming the projects, while any tree is of this species. */
export async function checkUnused(sql: Sql, id: string): Promise<void> {
  const users = (await listCopies(sql, id)).filter(({ inUse }) => inUse);
  if (users.length === 0) return;
  const list = users.map(({ projectName }) => `• ${projectName}`).join('\n');
  throw new Refusal('speciesInUse', ({ t }) => `${t.catalog.deletionBlocked}\n\n${list}`);
}

export function deleteOwnSpecies(db: Database, id: string): Promise<void> {
  return db.write(async (sql) => {
    await checkUnused(sql, id);
    for (const { projectId } of await listCopies(sql, id)) {
      await dropUnusedCopy(sql, projectId, id);
      await markEdited(db, sql, projectId);
    }
    await sql.delete(ownSpecies).where(eq(ownSpecies.id, id));
  });
}
