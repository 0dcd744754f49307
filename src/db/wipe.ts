import type { Database } from './database';
import { ownSpecies, projects } from './schema';

/** Deletes every project and own species, overwriting them in the database's file. */
export function wipeRecords(db: Database): Promise<void> {
  return db.write(async (sql) => {
    await sql.raw('pragma secure_delete = on', []);
    await sql.delete(projects);
    await sql.delete(ownSpecies);
  });
}
