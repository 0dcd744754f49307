import type { Database, Sql } from './database';

/** Stamps a project as edited, and as dirty if it was backed up. Nothing else does either. */
export async function markEdited(db: Database, sql: Sql, projectId: string): Promise<void> {
  await sql.raw(
    `update projects set updated_at = ?, revision = ?,
       sync_state = case sync_state when 'local' then 'local' else 'dirty' end
     where id = ?`,
    [new Date().toISOString(), db.newId(), projectId],
  );
}

/** Changes one project's contents in one transaction, and marks it edited. */
export function editProject<T>(
  db: Database,
  projectId: string,
  work: (sql: Sql) => PromiseLike<T>,
): Promise<T> {
  return db.write(async (sql) => {
    const result = await work(sql);
    await markEdited(db, sql, projectId);
    return result;
  });
}
