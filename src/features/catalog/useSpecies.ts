import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/core/i18n/useLocale';
import { readOwnSpecies } from '@/db/ownSpecies';
import { UNIDENTIFIED, type Species } from '@/model/species';
import { CATALOG_QUERY } from '@/workflows/species/useCatalog';
import { useStored } from '@/workflows/useDatabase';

/** An own or built-in species, or "Unidentified". Only a built-in one waits for the catalog. */
export function useSpecies(id: string): UseQueryResult<Species | null> {
  const { language } = useLocale();
  const own = useStored(['ownSpecies', id], async (sql) =>
    id === UNIDENTIFIED.id ? UNIDENTIFIED : readOwnSpecies(sql, id),
  );
  const builtIn = useQuery({ ...CATALOG_QUERY, select: (catalog) => catalog.byId(id, language) });
  return own.data === null ? builtIn : own;
}
