import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { useLocale } from '@/core/i18n/useLocale';
import { useSpeciesMarks } from '@/stores/speciesMarks';

import { useStored } from '../useDatabase';
import type { Catalog } from './Catalog';
import { readPersonal } from './readPersonal';
import type { SpeciesFilter } from './speciesFilter';
import { SpeciesSearch, type Found } from './SpeciesSearch';
import { useCatalog } from './useCatalog';

export interface Searching {
  /** Null until the user's own species have been read. */
  found: Found | null;
  /** A species goes by just the typed name. */
  taken: boolean;
  /** Changes when something else is searched for, but not when the same search gets fresh data. */
  key: string;
  catalog: UseQueryResult<Catalog>;
  stored: UseQueryResult<unknown>;
}

type Marks = ReturnType<typeof useSpeciesMarks.getState>;

/** The marks as they were when this search came into view, so that a row stays put when starred. */
function useSteadyMarks(key: string): Marks {
  const focused = useIsFocused();
  const [marks, setMarks] = useState(useSpeciesMarks.getState);
  useEffect(() => {
    void useSpeciesMarks.loaded.then(() => setMarks(useSpeciesMarks.getState()));
  }, [key, focused]);
  return marks;
}

export function useSpeciesSearch(
  text: string,
  { projectId, filter }: { projectId?: string; filter?: SpeciesFilter },
): Searching {
  const locale = useLocale();
  const key = JSON.stringify([text, filter]);
  const catalog = useCatalog();
  const stored = useStored(['personalSpecies', projectId], (sql) => readPersonal(sql, projectId));
  const marks = useSteadyMarks(key);
  const search = useMemo(
    () =>
      stored.data && new SpeciesSearch(catalog.data ?? null, { ...stored.data, ...marks }, locale),
    [catalog.data, stored.data, marks, locale],
  );
  const found = useMemo(() => search?.find(text, filter) ?? null, [search, text, filter]);
  return {
    found,
    taken: search?.has(text) ?? false,
    key,
    catalog,
    stored,
  };
}
