import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import { BackupError } from '@/services/backup/BackupError';

/**
 * One account's storage, in memory. Its switches: `delayMs`, `offline`, and `refusals`, which maps a
 * call's name to an error code. `before` and `after` run around each call, and `calls` lists those
 * that got through.
 */
export function memoryBackupApi() {
  const projects = new Map();
  const photos = new Map();
  const api = { delayMs: 0, offline: false, refusals: {}, calls: [], projects, photos };

  const summary = (projectId) => {
    const stored = projects.get(projectId);
    const named = new Set(stored.flatMap(({ photoIds }) => photoIds));
    return {
      projectId,
      versions: stored.map(({ version }) => ({ ...version })),
      missingPhotoIds: [...named].filter((id) => !photos.has(id)),
    };
  };

  const calls = {
    list: () => ({ projects: [...projects.keys()].map(summary), usedBytes: 1, quotaBytes: 1e9 }),
    putBundle(projectId, { version: id, base, over }, bytes) {
      const stored = projects.get(projectId) ?? [];
      if (stored.some(({ version }) => version.id === id)) return summary(projectId);
      const latest = stored[0]?.version;
      if (latest && latest.id !== base) {
        if (latest.id !== over) throw new BackupError('conflict', { latest });
        latest.passedOver = true;
      }
      const json = JSON.parse(gunzipSync(bytes).toString());
      const version = {
        id,
        projectId,
        name: json.project.name,
        treeCount: json.trees.id.length,
        photoCount: json.photos.length,
        uploadedAt: new Date().toISOString(),
        sizeBytes: bytes.length,
        formatVersion: json.formatVersion,
        passedOver: false,
      };
      const photoIds = json.photos.map((photo) => photo.id);
      projects.set(projectId, [{ version, bytes, photoIds }, ...stored]);
      return summary(projectId);
    },
    getBundle: ({ projectId, id }) =>
      projects.get(projectId).find(({ version }) => version.id === id).bytes,
    putPhoto: (id, jpeg) => void photos.set(id, jpeg),
    getPhoto: (id) => photos.get(id) ?? null,
    deleteAccount() {
      projects.clear();
      photos.clear();
    },
  };

  for (const [name, call] of Object.entries(calls)) {
    api[name] = async (...args) => {
      if (api.delayMs) await new Promise((resolve) => setTimeout(resolve, api.delayMs));
      await api.before?.(name, ...args);
      if (api.offline) throw new BackupError('unreachable');
      if (api.refusals[name]) throw new BackupError(api.refusals[name]);
      const result = call(...args);
      api.calls.push(name);
      await api.after?.(name, ...args);
      return result;
    };
  }
  return api;
}

/** Signing in gives the account in `next`. */
function memoryAccounts() {
  const accounts = {
    next: { id: randomUUID(), email: 'cruiser@stemtally.test' },
    signedIn: null,
    current: async () => accounts.signedIn,
    signIn: async () => (accounts.signedIn = accounts.next),
    signOut: async () => void (accounts.signedIn = null),
    sendSignOuts: async () => {},
    isServer: async (url) => url.endsWith('.stemtally.test'),
  };
  return accounts;
}

function switchedConnection() {
  const listeners = new Set();
  let online = true;
  return {
    isOnline: async () => online,
    onChange(listener) {
      listeners.add(listener);
      listener(online);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      online = value;
      listeners.forEach((listener) => listener(online));
    },
  };
}

export const backupDoubles = () => ({
  backupApi: memoryBackupApi(),
  accounts: memoryAccounts(),
  connection: switchedConnection(),
  defaultServerUrl: 'https://backup.stemtally.test',
});
