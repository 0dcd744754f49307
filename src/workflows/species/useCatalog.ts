import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Catalog } from './Catalog';
import { loadCatalog } from './loadCatalog';

export const CATALOG_QUERY = queryOptions({
  queryKey: ['catalog'],
  queryFn: loadCatalog,
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: Infinity,
  retry: false,
  structuralSharing: false,
});

/** The built-in catalog, loaded when a screen first asks for it. */
export const useCatalog = (): UseQueryResult<Catalog> => useQuery(CATALOG_QUERY);
