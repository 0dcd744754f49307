import { desc, eq, getTableColumns, sql as expression, type SQL } from 'drizzle-orm';

import { Refusal } from '@/core/Refusal';
import { UNIT_TYPE, type ProjectSettings } from '@/model/project';
import { UNIDENTIFIED } from '@/model/species';

import { editLayout } from './areaRules';
import type { Database, Sql } from './database';
import { insertRows } from './rows';
import { products, projectProducts, projects, projectSpecies, units } from './schema';

export type StoredProject = typeof projects.$inferSelect & { unitCount: number; treeCount: number };

/** Last edited first. */
export function listProjects(sql: Sql, only?: SQL): PromiseLike<StoredProject[]> {
  return sql
    .select({
      ...getTableColumns(projects),
      unitCount: expression<number>`count(${units.id})`,
      treeCount: expression<number>`total(${units.treeCount})`,
    })
    .from(projects)
    .leftJoin(units, eq(units.projectId, projects.id))
    .where(only)
    .groupBy(projects.id)
    .orderBy(desc(projects.updatedAt));
}

export async function readProject(sql: Sql, id: string): Promise<StoredProject | null> {
  const [project] = await listProjects(sql, eq(projects.id, id));
  return project ?? null;
}

/** Inserts a project with no units yet, holding its own copy of the products in Settings. */
export async function insertProject(
  db: Database,
  sql: Sql,
  settings: ProjectSettings,
): Promise<string> {
  const projectId = db.newId();
  const now = new Date().toISOString();
  await sql
    .insert(projects)
    .values({ ...settings, id: projectId, createdAt: now, updatedAt: now, revision: db.newId() });
  await sql.insert(projectSpecies).values({ ...UNIDENTIFIED, projectId });
  const copies = (await sql.select().from(products)).map((product) => ({ ...product, projectId }));
  await insertRows(sql, projectProducts, copies);
  return projectId;
}

/** A new project has one unit that covers all of it, so that work can start at once. */
export function createProject(
  db: Database,
  settings: ProjectSettings,
  firstUnitName: string,
): Promise<string> {
  return db.write(async (sql) => {
    const projectId = await insertProject(db, sql, settings);
    const type = UNIT_TYPE[settings.method];
    await sql
      .insert(units)
      .values({ id: db.newId(), projectId, name: firstUnitName, type, position: 0 });
    return projectId;
  });
}

/** Whether the project has a plot or a tree, even a draft. */
export async function hasFieldwork(sql: Sql, projectId: string): Promise<boolean> {
  const rows = await sql.raw(
    `select 1 where exists (select 1 from plots where project_id = ?1)
       or exists (select 1 from trees where project_id = ?1)`,
    [projectId],
  );
  return rows.length > 0;
}

export function updateProject(
  db: Database,
  id: string,
  changes: Partial<ProjectSettings>,
): Promise<void> {
  return editLayout(db, id, async (sql) => {
    const before = await readProject(sql, id);
    if (changes.method && changes.method !== before?.method) {
      if (await hasFieldwork(sql, id)) {
        throw new Refusal('methodFixed', ({ t }) => t.projects.refusals.methodFixed);
      }
      await sql
        .update(units)
        .set({ type: UNIT_TYPE[changes.method] })
        .where(eq(units.projectId, id));
    }
    if (changes.heightKind === 'merchantable' && before?.heightKind === 'total') {
      const twoHeights = await sql.raw(
        'select 1 from trees where project_id = ? and merch_height_m is not null limit 1',
        [id],
      );
      if (twoHeights.length > 0) {
        throw new Refusal('twoHeights', ({ t }) => t.projects.refusals.twoHeights);
      }
    }
    await sql.update(projects).set(changes).where(eq(projects.id, id));
  });
}

export async function deleteProject(db: Database, id: string): Promise<void> {
  await db.write((sql) => sql.delete(projects).where(eq(projects.id, id)));
}
