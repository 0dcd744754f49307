import type { Lineage, ProjectBackup } from '@/model/api';

import type { Context } from './context';
import { transaction, type Sql } from './database';
import { ApiError } from './errors';
import { inspectBundle } from './inspectBundle';
import { lockAccount, readUsedBytes } from './queries/accounts';
import { findPhoto, insertPhoto, prunePhotos } from './queries/photos';
import {
  insertVersion,
  listBackups,
  markPassedOver,
  pruneVersions,
  type ProjectKey,
} from './queries/versions';

/** One change at a time for each account, undone if it takes the account further over its quota. */
function changeAccount<T>(
  { pool, settings }: Context,
  accountId: string,
  change: (sql: Sql) => Promise<T>,
): Promise<T> {
  return transaction(pool, async (sql) => {
    if (!(await lockAccount(sql, accountId))) {
      throw new ApiError('accountDeleted', 'The account was deleted during the upload');
    }
    const before = await readUsedBytes(sql, accountId);
    const result = await change(sql);
    if ((await readUsedBytes(sql, accountId)) > Math.max(before, settings.QUOTA_MB * 1e6)) {
      throw new ApiError('quota', `An account holds at most ${settings.QUOTA_MB} MB`);
    }
    return result;
  });
}

/** Adds a version, unless that would put it on top of work that its device has not seen. */
export async function storeVersion(
  context: Context,
  key: ProjectKey,
  { version: id, base, over }: Lineage,
  bundle: Buffer,
): Promise<ProjectBackup> {
  const { accountId, projectId } = key;
  const facts = await inspectBundle(bundle, projectId);
  return changeAccount(context, accountId, async (sql) => {
    const [held] = await listBackups(sql, accountId, projectId);
    if (held?.versions.some((version) => version.id === id)) return held;

    const latest = held?.versions[0];
    if (latest && latest.id !== base) {
      if (latest.id !== over) {
        throw new ApiError('conflict', 'The upload is not based on the latest version', { latest });
      }
      await markPassedOver(sql, key, latest.id);
    }
    await insertVersion(sql, key, { ...facts, id, bundle });
    await pruneVersions(sql, key);
    await prunePhotos(sql, accountId);
    return (await listBackups(sql, accountId, projectId))[0]!;
  });
}

/** A photo never changes: the same file may be sent again, and another under its id may not. */
export function storePhoto(
  context: Context,
  accountId: string,
  photoId: string,
  jpeg: Buffer,
): Promise<void> {
  return changeAccount(context, accountId, async (sql) => {
    const held = await findPhoto(sql, accountId, photoId);
    if (!held) await insertPhoto(sql, accountId, photoId, jpeg);
    else if (!held.equals(jpeg)) throw new ApiError('conflict', 'Another photo has this id');
  });
}
