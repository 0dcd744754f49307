import { eq, getTableName } from 'drizzle-orm';

import { backupRecordSchema, type Bundle } from '@/model/bundle';
import type { ProjectData } from '@/model/projectData';

import type { Database, Sql } from './database';
import { addMissingOwnSpecies } from './ownSpecies';
import { insertProjectData, readProjectData } from './projectData';
import { readProject } from './projects';
import { columnsOf } from './rows';
import * as tables from './schema';

const { backupRecords, projects } = tables;

/** Null if the project does not exist. */
export async function readBundle(sql: Sql, projectId: string): Promise<Bundle | null> {
  const project = await readProject(sql, projectId);
  const data = await readProjectData(sql, projectId);
  if (!project || !data) return null;
  const [backupRecord = null] = await sql
    .select(columnsOf(backupRecords, backupRecordSchema))
    .from(backupRecords)
    .where(eq(backupRecords.projectId, projectId));
  return { ...data, baseVersion: project.baseVersion, backupRecord };
}

/** The stored file of each of the project's photos that has one, by photo id. */
export async function readPhotoPaths(sql: Sql, projectId: string): Promise<Map<string, string>> {
  const rows = await sql.raw(
    'select id, local_path from photos where project_id = ? and local_path is not null',
    [projectId],
  );
  return new Map(rows as [string, string][]);
}

/** How many of the stored project's trees this version of it lacks, or has in an older state. */
export async function countTreesAhead(sql: Sql, { project, trees }: ProjectData): Promise<number> {
  const [row] = await sql.raw(
    'select json_group_array(json_array(id, updated_at)) from trees where project_id = ?',
    [project.id],
  );
  const stored = JSON.parse(row![0] as string) as [id: string, updatedAt: string][];
  const edits = new Map(trees.map(({ id, updatedAt }) => [id, updatedAt]));
  return stored.filter(([id, updatedAt]) => updatedAt > (edits.get(id) ?? '')).length;
}

/** The name of another project that already has a record with one of these ids. */
export async function findOtherOwner(sql: Sql, data: ProjectData): Promise<string | null> {
  const lists = [
    [tables.units, data.units],
    [tables.plots, data.plots],
    [tables.trees, data.trees],
    [tables.taperPoints, data.taperPoints],
    [tables.pilotValues, data.pilotValues],
    [tables.fieldPoints, data.points],
    [tables.photos, data.photos],
  ] as const;
  for (const [table, records] of lists) {
    const [row] = await sql.raw(
      `select p.name from json_each(?) wanted
         cross join ${getTableName(table)} r on r.id = wanted.value
         cross join projects p on p.id = r.project_id
       where p.id <> ? limit 1`,
      [JSON.stringify(records.map(({ id }) => id)), data.project.id],
    );
    if (row) return row[0] as string;
  }
  return null;
}

/**
 * Puts the bundle in place of the project with its id, if there is one. What this device knows of
 * that project's backup carries over: it stays backed up but dirty, and uploaded photos uploaded.
 */
export async function putBundle(
  db: Database,
  sql: Sql,
  bundle: Bundle,
  photoPaths: ReadonlyMap<string, string>,
): Promise<void> {
  const { project, baseVersion, backupRecord } = bundle;
  const projectId = project.id;
  const uploads = await sql.raw(
    `select remote_path, id from photos where project_id = ? and upload_state = 'uploaded'`,
    [projectId],
  );
  const [replaced] = await sql
    .delete(projects)
    .where(eq(projects.id, projectId))
    .returning({ syncState: projects.syncState });

  await insertProjectData(db, sql, bundle, photoPaths);
  const syncState = replaced && replaced.syncState !== 'local' ? 'dirty' : 'local';
  await sql.update(projects).set({ baseVersion, syncState }).where(eq(projects.id, projectId));
  if (backupRecord) await sql.insert(backupRecords).values({ ...backupRecord, projectId });
  await addMissingOwnSpecies(sql, bundle.species);
  for (const upload of uploads) {
    await sql.raw(
      `update photos set upload_state = 'uploaded', remote_path = ? where id = ?`,
      upload,
    );
  }
}
