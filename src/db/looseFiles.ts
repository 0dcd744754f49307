import { eq } from 'drizzle-orm';

import type { Database, Sql } from './database';
import { insertRows } from './rows';
import { looseFiles } from './schema';

const AMONG = 'path in (select value from json_each(?))';

export function stageFiles(db: Database, paths: readonly string[]): Promise<void> {
  const rows = paths.map((path) => ({ path, staged: true }));
  return db.write((sql) => insertRows(sql, looseFiles, rows));
}

export async function unstageFiles(db: Database, paths: readonly string[]): Promise<void> {
  await db.write((sql) =>
    sql.raw(`update loose_files set staged = 0 where ${AMONG}`, [JSON.stringify(paths)]),
  );
}

export async function listLooseFiles(sql: Sql, withStaged: boolean): Promise<string[]> {
  const rows = await sql
    .select({ path: looseFiles.path })
    .from(looseFiles)
    .where(withStaged ? undefined : eq(looseFiles.staged, false));
  return rows.map(({ path }) => path);
}

export async function forgetLooseFiles(sql: Sql, paths: readonly string[]): Promise<void> {
  await sql.raw(`delete from loose_files where ${AMONG}`, [JSON.stringify(paths)]);
}
