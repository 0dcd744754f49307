import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/core/i18n/useLocale';
import type { Sql } from '@/db/database';
import { listOwnSpecies } from '@/db/ownSpecies';
import { readProject, type StoredProject } from '@/db/projects';
import { UNIDENTIFIED, type Species } from '@/model/species';
import { readCountedSpecies, type CountedSpecies } from '@/workflows/species/readPersonal';
import { CATALOG_QUERY } from '@/workflows/species/useCatalog';
import { useStored } from '@/workflows/useDatabase';

export interface ProjectSpecies {
  project: StoredProject;
  list: CountedSpecies[];
}

async function readAll(sql: Sql, projectId: string): Promise<ProjectSpecies | null> {
  const project = await readProject(sql, projectId);
  return project && { project, list: await readCountedSpecies(sql, projectId) };
}

export const useProjectSpecies = (projectId: string): UseQueryResult<ProjectSpecies | null> =>
  useStored(['projectSpecies', projectId], (sql) => readAll(sql, projectId));

export type OpenCopy = CountedSpecies & { project: StoredProject };

export const useCopy = (project: string, species: string): UseQueryResult<OpenCopy | null> =>
  useStored(['speciesCopy', project, species], async (sql) => {
    const all = await readAll(sql, project);
    const copy = all?.list.find((one) => one.species.id === species);
    return all && copy ? { ...copy, project: all.project } : null;
  });

/** Returns what a project's copy was made from, as it is now. Null where this device has no such species. */
export function useCurrentSpecies(copies: readonly Species[]): (copy: Species) => Species | null {
  const enabled = copies.some(({ kind }) => kind === 'builtIn');
  const { data: catalog } = useQuery({ ...CATALOG_QUERY, enabled });
  const { language } = useLocale();
  const { data: own = [] } = useStored(['ownSpecies'], listOwnSpecies);
  const local = new Map([UNIDENTIFIED, ...own].map((species) => [species.id, species]));
  return ({ id, kind }) =>
    (kind === 'builtIn' ? catalog?.byId(id, language) : local.get(id)) ?? null;
}
