import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext } from 'react';

import { useProvided } from '@/core/useProvided';
import type { Database, Sql } from '@/db/database';

export const DatabaseContext = createContext<Database | null>(null);

export const useDatabase = (): Database => useProvided(DatabaseContext);

/** Every query of the device's database has this first key, and every commit outdates them all. */
export const STORED = 'stored';

interface StoredOptions {
  enabled?: boolean;
  /** Keeps showing the last data while a new key loads. */
  keepPrevious?: boolean;
  /** Does not read again after a commit. */
  once?: boolean;
}

/**
 * Reads from the device's database, and again after each commit. A screen that is covered by
 * another waits until it is back on top, so recording a tree never recomputes what lies beneath.
 */
export function useStored<Data>(
  key: readonly unknown[],
  read: (sql: Sql) => PromiseLike<Data>,
  { enabled = true, keepPrevious = false, once = false }: StoredOptions = {},
): UseQueryResult<Data> {
  const db = useDatabase();
  const focused = useIsFocused();
  return useQuery<Data>({
    queryKey: [once ? 'readOnce' : STORED, ...key],
    queryFn: () => db.read(read),
    enabled: enabled && focused,
    placeholderData: (previous) => (keepPrevious ? previous : undefined),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    structuralSharing: false,
  });
}
