import { randomUUID } from 'node:crypto';

import initSqlJs, { type Statement } from 'sql.js';

import { en } from '@/core/i18n/translations/en';
import { openDatabase, type Database } from '@/db/database';
import { insertProjectData } from '@/db/projectData';
import { starterProducts } from '@/model/product';
import type { ProjectData } from '@/model/projectData';
import type { SqlConnection } from '@/services/sqlite/types';

/** Real SQLite in memory, for tests and benchmarks on Node. `file` is a database to start from. */
export async function memorySqlite(
  file?: Uint8Array,
): Promise<SqlConnection & { save: () => Uint8Array }> {
  const sqlite = new (await initSqlJs()).Database(file);
  const prepared = new Map<string, Statement>();
  return {
    runScript: (sql) => Promise.resolve().then(() => void sqlite.exec(sql)),
    query: (sql, params) =>
      Promise.resolve().then(() => {
        const statement = prepared.get(sql) ?? sqlite.prepare(sql);
        prepared.set(sql, statement);
        statement.bind(params);
        const rows = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      }),
    save() {
      prepared.clear();
      return sqlite.export();
    },
  };
}

/** The app's database holding these projects. */
export async function databaseWith(
  projects: ProjectData[] = [],
  connection?: SqlConnection,
): Promise<Database> {
  const db = await openDatabase(connection ?? (await memorySqlite()), {
    newId: randomUUID,
    starterProducts: starterProducts(en.taper.starters),
  });
  for (const data of projects) await db.write((sql) => insertProjectData(db, sql, data));
  return db;
}
