import { createLocale } from '@/core/i18n/locale';
import { explainFailure } from '@/core/Refusal';
import { readBundle, readPhotoPaths } from '@/db/bundles';
import { sweepPhotoFiles } from '@/workflows/photos/sweepPhotoFiles';
import { readProjectFile } from '@/workflows/projectFile/readProjectFile';
import { storeBundle } from '@/workflows/projectFile/storeBundle';

import { databaseWith, memorySqlite } from '../../dev/memorySqlite';
import { projectFileOf } from '../../dev/samples/projectFileOf';
import { memoryPhotoFiles } from '../support/doubles/field';
import { pickedFile } from '../support/doubles/transfer';

export const inEnglish = (error) => explainFailure(error, createLocale('en', 'metric'));

/** A database and its photo files. */
export async function newDevice() {
  const sqlite = await memorySqlite();
  const db = await databaseWith([], sqlite);
  const photoFiles = memoryPhotoFiles();
  const read = (id) => db.read((sql) => readBundle(sql, id));
  async function pictures(id) {
    const paths = await db.read((sql) => readPhotoPaths(sql, id));
    return new Map([...paths].map(([photoId, path]) => [photoId, photoFiles.files.get(path)]));
  }
  return {
    db,
    sqlite,
    photoFiles,
    read,
    pictures,
    exportFile: async (id) => projectFileOf(await read(id), await pictures(id)),
    async importFile(bytes, options = {}) {
      try {
        const { bundle, readPhoto } = await readProjectFile(
          pickedFile('a', bytes),
          options.onProgress,
        );
        return await storeBundle(db, photoFiles, bundle, {
          mode: 'replace',
          readPhoto,
          ...options,
        });
      } finally {
        await sweepPhotoFiles(db, photoFiles);
      }
    },
    /** Every row and file. */
    async contents() {
      const all = { files: new Map(photoFiles.files) };
      for (const [table] of await sqlite.query(
        `select name from sqlite_master where type = 'table'`,
        [],
      ))
        all[table] = await sqlite.query(`select * from ${table}`, []);
      return all;
    },
  };
}

/** The bundle with each list in the order of its ids, since order is not part of the contents. */
export const byIds = (bundle) =>
  Object.fromEntries(
    Object.entries(bundle).map(([key, value]) => [
      key,
      Array.isArray(value) ? [...value].sort((a, b) => (a.id < b.id ? -1 : 1)) : value,
    ]),
  );
