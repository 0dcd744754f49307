import { eq } from 'drizzle-orm';

import { Refusal } from '@/core/Refusal';
import { sameName } from '@/model/naming';
import { UNIT_TYPE, type Project, type Unit } from '@/model/project';

import { editLayout } from './areaRules';
import type { Database, Sql } from './database';
import { units } from './schema';

export type StoredUnit = typeof units.$inferSelect;

export const listUnits = (sql: Sql, projectId: string): PromiseLike<StoredUnit[]> =>
  sql.select().from(units).where(eq(units.projectId, projectId)).orderBy(units.position);

export async function readUnit(sql: Sql, id: string): Promise<StoredUnit | null> {
  const [unit] = await sql.select().from(units).where(eq(units.id, id));
  return unit ?? null;
}

/** Adds the unit, or changes its name and area. */
export function saveUnit(
  db: Database,
  project: Pick<Project, 'id' | 'method'>,
  { id, name, areaHa }: Pick<Unit, 'id' | 'name' | 'areaHa'>,
): Promise<void> {
  return editLayout(db, project.id, async (sql) => {
    const others = (await listUnits(sql, project.id)).filter((unit) => unit.id !== id);
    if (others.some((unit) => sameName(unit.name, name))) {
      throw new Refusal('unitNameTaken', ({ t }) => t.projects.refusals.unitNameTaken(name));
    }
    const position = (others[others.length - 1]?.position ?? -1) + 1;
    await sql
      .insert(units)
      .values({
        id,
        projectId: project.id,
        name,
        areaHa,
        type: UNIT_TYPE[project.method],
        position,
      })
      .onConflictDoUpdate({ target: units.id, set: { name, areaHa } });
  });
}

export function deleteUnit(
  db: Database,
  { id, projectId }: Pick<Unit, 'id' | 'projectId'>,
): Promise<void> {
  return editLayout(db, projectId, async (sql) => {
    if ((await listUnits(sql, projectId)).length === 1) {
      throw new Refusal('lastUnit', ({ t }) => t.projects.refusals.lastUnit);
    }
    await sql.delete(units).where(eq(units.id, id));
  });
}
