import {
  listBackupStates,
  listUnsentPhotos,
  markPhotosUnsent,
  markPhotosUploaded,
  type BackupState,
} from '@/db/backupState';
import { KEPT_VERSIONS, type BackupVersion, type ProjectBackup } from '@/model/api';
import { failedWith } from '@/services/backup/BackupError';

import { sendProject } from './sendProject';
import { request, type Transfer } from './transfer';

/** `name` is that of the project being sent; the photos, which follow, have none. */
export interface BackupProgress {
  name?: string;
  done: number;
  total: number;
}

/** Of a backup that ran to its end. */
export interface BackupOutcome {
  sentProjects: number;
  refused: { projectId: string; name: string; error: unknown }[];
  failedPhotos: number;
}

interface Options {
  /** Another device's version, which the user chose to back up on top of. */
  over?: BackupVersion;
  onProgress?: (progress: BackupProgress) => void;
}

/** Failures that the next project or photo would meet too. */
const stopsBackup = (error: unknown): boolean =>
  failedWith(error, 'offline', 'unreachable', 'tooMany', 'signedOut', 'accountDeleted');

/** A backed-up project is sent again if its version has gone from the server other than by pruning. */
function needsSending(state: BackupState, held?: ProjectBackup): boolean {
  if (state.syncState !== 'backedUp' || !held) return true;
  const later = held.versions.filter(({ uploadedAt }) => uploadedAt > (state.uploadedAt ?? ''));
  return later.length < KEPT_VERSIONS && !held.versions.some(({ id }) => id === state.baseVersion);
}

async function sendPhoto(transfer: Transfer, id: string, path: string): Promise<boolean> {
  const { db, photoFiles } = transfer;
  try {
    const jpeg = await photoFiles.read(path);
    if (!jpeg) throw new Error(`There is no file ${path}`);
    await request(transfer, (api, signal) => api.putPhoto(id, jpeg, signal));
  } catch (error) {
    if (stopsBackup(error) || failedWith(error, 'quota')) throw error;
    await db.write((sql) => markPhotosUnsent(sql, [id], 'failed'));
    return false;
  }
  await db.write((sql) => markPhotosUploaded(sql, [id]));
  return true;
}

/**
 * Sends what the server lacks: every project's records first, since they matter most, then the
 * photos. Each is recorded as it arrives, so running this again carries on where it stopped.
 */
export async function backUp(
  transfer: Transfer,
  { over, onProgress }: Options = {},
): Promise<BackupOutcome> {
  const { db } = transfer;
  const { projects } = await request(transfer, (api, signal) => api.list(signal));
  const held = new Map(projects.map((backup) => [backup.projectId, backup]));
  const missing = projects.flatMap(({ missingPhotoIds }) => missingPhotoIds);
  if (missing.length > 0) await db.write((sql) => markPhotosUnsent(sql, missing, 'pending'));

  const refused: BackupOutcome['refused'] = [];
  const due = (await db.read(listBackupStates)).filter((one) =>
    needsSending(one, held.get(one.id)),
  );
  for (const [done, { id, name }] of due.entries()) {
    onProgress?.({ name, done, total: due.length });
    const chosen = over?.projectId === id ? over.id : undefined;
    await sendProject(transfer, id, { held: held.get(id), over: chosen }).catch(
      (error: unknown) => {
        if (stopsBackup(error)) throw error;
        refused.push({ projectId: id, name, error });
      },
    );
  }

  const photos = (await db.read(listUnsentPhotos)).filter(
    (photo) => !refused.some(({ projectId }) => projectId === photo.projectId),
  );
  const failed = new Set<string>();
  for (const [done, { id, localPath }] of photos.entries()) {
    onProgress?.({ done, total: photos.length });
    if (!(await sendPhoto(transfer, id, localPath!))) failed.add(id);
  }
  // A photo that was deleted meanwhile has no file, and is no failure.
  const failedPhotos = (await db.read(listUnsentPhotos)).filter(({ id }) => failed.has(id)).length;
  return { sentProjects: due.length - refused.length, refused, failedPhotos };
}
