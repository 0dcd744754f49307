import { sort } from 'd3-array';

import type { Sql } from '@/db/database';
import { listOwnSpecies } from '@/db/ownSpecies';
import { countTreesBySpecies, listSpeciesInUse, readProjectSpecies } from '@/db/projectSpecies';
import type { Species } from '@/model/species';

import type { PersonalSpecies } from './speciesFilter';

export interface CountedSpecies {
  species: Species;
  trees: number;
  /** Some tree is of this species, if only a draft. */
  inUse: boolean;
}

/** A project's species, those with most trees first. */
export async function readCountedSpecies(sql: Sql, projectId: string): Promise<CountedSpecies[]> {
  const counts = await countTreesBySpecies(sql, projectId);
  const copies = [...(await readProjectSpecies(sql, projectId)).values()];
  return sort(
    copies.map((species) => ({
      species,
      trees: counts.get(species.id) ?? 0,
      inUse: counts.has(species.id),
    })),
    ({ trees }) => -trees,
    ({ species }) => species.scientific,
  );
}

/** What the database adds to a search within a project, or within none. */
export async function readPersonal(
  sql: Sql,
  projectId: string | undefined,
): Promise<Omit<PersonalSpecies, 'recent' | 'favourites'>> {
  const project = projectId === undefined ? [] : await readCountedSpecies(sql, projectId);
  return {
    project: project.map(({ species }) => species),
    own: await listOwnSpecies(sql),
    inUse: await listSpeciesInUse(sql),
  };
}
