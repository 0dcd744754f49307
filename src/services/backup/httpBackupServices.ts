import * as v from 'valibot';

import { backupListSchema, healthSchema, photoRemotePath, projectBackupSchema } from '@/model/api';

import { failedWith } from './BackupError';
import { jsonOf, send } from './http';
import { SessionKeeper } from './SessionKeeper';
import type { Accounts, Authorize, BackupApi, BackupServices, Vault } from './types';

function httpBackupApi(keeper: SessionKeeper): BackupApi {
  return {
    list: async (signal) => jsonOf(backupListSchema, await keeper.call('/backups', { signal })),
    async putBundle(projectId, lineage, body, signal) {
      const query = new URLSearchParams(Object.entries(lineage).filter(([, id]) => id));
      const headers = { 'Content-Type': 'application/gzip' };
      const call = { method: 'POST', headers, body, signal } as const;
      return jsonOf(projectBackupSchema, await keeper.call(`/backup/${projectId}?${query}`, call));
    },
    getBundle: async ({ projectId, id }, signal) =>
      (await keeper.call(`/backup/${projectId}?version=${id}`, { signal })).bytes,
    async putPhoto(photoId, body, signal) {
      const path = photoRemotePath(photoId);
      const headers = { 'Content-Type': 'image/jpeg' };
      const reply = await keeper.call(path, { method: 'PUT', headers, body, signal });
      jsonOf(v.object({ remotePath: v.literal(path) }), reply);
    },
    getPhoto: (photoId, signal) =>
      keeper.call(photoRemotePath(photoId), { signal }).then(
        ({ bytes }) => bytes,
        (error: unknown) => {
          if (failedWith(error, 'notFound')) return null;
          throw error;
        },
      ),
    async deleteAccount() {
      await keeper.call('/account', { method: 'DELETE' });
    },
  };
}

function httpAccounts(keeper: SessionKeeper, authorize: Authorize): Accounts {
  const sendSignOuts = (): Promise<void> => keeper.revokeEnded().catch(() => undefined);
  return {
    sendSignOuts,
    current: () => keeper.account(),
    async signIn(serverUrl, language) {
      const grant = await authorize(serverUrl, language);
      return grant && keeper.start(serverUrl, grant);
    },
    async signOut() {
      await keeper.end();
      void sendSignOuts();
    },
    isServer: (url) =>
      send(`${url}/health`)
        .then((reply) => Boolean(jsonOf(healthSchema, reply)))
        .catch(() => false),
  };
}

export function httpBackupServices(
  vault: Vault,
  authorize: Authorize,
): Pick<BackupServices, 'backupApi' | 'accounts'> {
  const keeper = new SessionKeeper(vault);
  return { backupApi: httpBackupApi(keeper), accounts: httpAccounts(keeper, authorize) };
}
