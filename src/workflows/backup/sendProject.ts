import { gzipSync } from 'fflate';

import {
  listBackupStates,
  markPhotosUnsent,
  markPhotosUploaded,
  noteUpload,
  recordVersion,
} from '@/db/backupState';
import { readBundle } from '@/db/bundles';
import type { Sql } from '@/db/database';
import type { ProjectBackup } from '@/model/api';
import type { Bundle } from '@/model/bundle';

import { packBundle } from '../projectFile/packing';
import { request, type Transfer } from './transfer';

/** Takes the project as it stands, and notes that this revision is on its way. */
async function beginUpload(
  sql: Sql,
  projectId: string,
  held: ProjectBackup | undefined,
): Promise<{ version: string; bundle: Bundle } | null> {
  const [state] = await listBackupStates(sql, projectId);
  if (!state) return null;
  // If the last upload arrived and only its reply was lost, it is our own work to build on.
  const arrived = held?.versions.some(({ id }) => id === state.sentVersion);
  const baseVersion = arrived ? state.sentVersion : state.baseVersion;
  // A project that the server has lost stops reading as backed up, whatever comes of this upload.
  const syncState = state.syncState === 'local' ? 'local' : 'dirty';
  await noteUpload(sql, projectId, { baseVersion, sentVersion: state.revision, syncState });
  return { version: state.revision, bundle: (await readBundle(sql, projectId))! };
}

/**
 * Uploads a project's records as a new version. `held` is what the server had of it a moment ago,
 * and `over` the version that the user chose to back up on top of.
 */
export async function sendProject(
  transfer: Transfer,
  projectId: string,
  { held, over }: { held?: ProjectBackup; over?: string },
): Promise<void> {
  const upload = await transfer.db.write((sql) => beginUpload(sql, projectId, held));
  if (!upload) return;
  const { version, bundle } = upload;
  const lineage = { version, base: bundle.baseVersion ?? undefined, over };
  const packed = gzipSync(packBundle(bundle), { level: 1 });
  const { versions, missingPhotoIds } = await request(transfer, (api, signal) =>
    api.putBundle(projectId, lineage, packed, signal),
  );

  await transfer.db.write(async (sql) => {
    const [state] = await listBackupStates(sql, projectId);
    // The project was deleted or replaced during the upload.
    if (state?.sentVersion !== version) return;
    const stored = versions.find(({ id }) => id === version)!;
    await recordVersion(sql, stored, state.revision === version ? 'backedUp' : 'dirty');
    const named = bundle.photos.map(({ id }) => id);
    await markPhotosUploaded(sql, named);
    await markPhotosUnsent(sql, missingPhotoIds, 'pending');
  });
}
