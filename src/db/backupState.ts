/** What this device knows of its projects' backups. */
import { and, count, eq, isNotNull, ne } from 'drizzle-orm';

import { photoRemotePath, type BackupVersion } from '@/model/api';

import type { Sql } from './database';
import { backupRecords, photos, projects } from './schema';

export type BackupState = Pick<
  typeof projects.$inferSelect,
  'id' | 'name' | 'syncState' | 'revision' | 'baseVersion' | 'sentVersion'
> & { uploadedAt: string | null };

export function listBackupStates(sql: Sql, projectId?: string): PromiseLike<BackupState[]> {
  const { id, name, syncState, revision, baseVersion, sentVersion } = projects;
  const { uploadedAt } = backupRecords;
  return sql
    .select({ id, name, syncState, revision, baseVersion, sentVersion, uploadedAt })
    .from(projects)
    .leftJoin(backupRecords, eq(backupRecords.projectId, id))
    .where(projectId === undefined ? undefined : eq(id, projectId));
}

export async function noteUpload(
  sql: Sql,
  projectId: string,
  state: Pick<BackupState, 'baseVersion' | 'sentVersion' | 'syncState'>,
): Promise<void> {
  await sql.update(projects).set(state).where(eq(projects.id, projectId));
}

/** Makes a version on the server the one that the project descends from. */
export async function recordVersion(
  sql: Sql,
  { id, projectId, uploadedAt, sizeBytes, formatVersion }: BackupVersion,
  syncState: 'backedUp' | 'dirty',
): Promise<void> {
  const record = { id, uploadedAt, sizeBytes, formatVersion };
  await sql
    .update(projects)
    .set({ baseVersion: id, sentVersion: null, syncState })
    .where(eq(projects.id, projectId));
  await sql
    .insert(backupRecords)
    .values({ ...record, projectId })
    .onConflictDoUpdate({ target: backupRecords.projectId, set: record });
}

const AMONG = 'id in (select value from json_each(?))';

export async function markPhotosUploaded(sql: Sql, ids: readonly string[]): Promise<void> {
  await sql.raw(
    `update photos set upload_state = 'uploaded', remote_path = ? || id where ${AMONG}`,
    [photoRemotePath(''), JSON.stringify(ids)],
  );
}

export async function markPhotosUnsent(
  sql: Sql,
  ids: readonly string[],
  state: 'pending' | 'failed',
): Promise<void> {
  await sql.raw(`update photos set upload_state = ?, remote_path = null where ${AMONG}`, [
    state,
    JSON.stringify(ids),
  ]);
}

/** A photo whose picture is on another device is that device's to send. */
const UNSENT = and(ne(photos.uploadState, 'uploaded'), isNotNull(photos.localPath));

export function listUnsentPhotos(
  sql: Sql,
): PromiseLike<{ id: string; projectId: string; localPath: string | null }[]> {
  const { id, projectId, localPath, takenAt } = photos;
  return sql.select({ id, projectId, localPath }).from(photos).where(UNSENT).orderBy(takenAt);
}

/** By project id. A project with none is left out. */
export async function countUnsentPhotos(sql: Sql): Promise<Map<string, number>> {
  const rows = await sql
    .select({ projectId: photos.projectId, unsent: count() })
    .from(photos)
    .where(UNSENT)
    .groupBy(photos.projectId);
  return new Map(rows.map(({ projectId, unsent }) => [projectId, unsent]));
}

/**
 * Makes every project `local` and every photo `pending`. Base versions stay: they mean nothing to
 * another account, and spare a false conflict on returning to this one.
 */
export async function forgetBackups(sql: Sql): Promise<void> {
  await sql.update(projects).set({ syncState: 'local' });
  await sql.update(photos).set({ uploadState: 'pending', remotePath: null });
  await sql.delete(backupRecords);
}
