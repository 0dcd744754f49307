import type { Species } from '@/model/species';

import type { Database } from './database';
import { saveOwnSpecies } from './ownSpecies';
import { insertRows } from './rows';
import { ownSpecies } from './schema';

/** Stores a list's new and changed own species, all or none. */
export function storeSpeciesList(
  db: Database,
  { added, updated }: Record<'added' | 'updated', readonly Species[]>,
): Promise<void> {
  return db.write(async (sql) => {
    await insertRows(sql, ownSpecies, added);
    for (const species of updated) await saveOwnSpecies(sql, species);
  });
}
