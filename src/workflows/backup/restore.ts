import { gunzipSync } from 'fflate';

import { markPhotosUnsent, markPhotosUploaded, recordVersion } from '@/db/backupState';
import type { BackupVersion } from '@/model/api';

import { unpackBundle } from '../projectFile/packing';
import type { OnProgress } from '../projectFile/progress';
import { storeBundle, type Placement, type Stored } from '../projectFile/storeBundle';
import { request, type Transfer } from './transfer';

/** Brings one version back from the server, all or nothing, as importing a project file does. */
export async function restore(
  transfer: Transfer,
  version: BackupVersion,
  placement: Placement,
  onProgress?: OnProgress,
): Promise<Stored> {
  const packed = await request(transfer, (api, signal) => api.getBundle(version, signal));
  const bundle = unpackBundle(new TextDecoder().decode(gunzipSync(packed)));
  const onServer: string[] = [];
  const notOnServer: string[] = [];

  return storeBundle(transfer.db, transfer.photoFiles, bundle, {
    ...placement,
    onProgress,
    async readPhoto(photoId) {
      const jpeg = await request(transfer, (api, signal) => api.getPhoto(photoId, signal));
      (jpeg ? onServer : notOnServer).push(photoId);
      return jpeg;
    },
    async finish(sql) {
      if (placement.mode === 'copy') return;
      await recordVersion(sql, version, 'backedUp');
      await markPhotosUploaded(sql, onServer);
      await markPhotosUnsent(sql, notOnServer, 'pending');
    },
  });
}
