import type { Species } from '@/model/species';

import type { Catalog } from './Catalog';
import { regionBit, type Region } from './catalogFormat';

export interface SpeciesFilter {
  only?: keyof PersonalSpecies;
  region?: Region;
  group?: 'conifer' | 'broadleaf';
}

/** The species that this user has to do with. */
export interface PersonalSpecies {
  /** The copies of the project being worked on, likeliest first. */
  project: readonly Species[];
  own: readonly Species[];
  /** These three are ids. Latest first. */
  recent: readonly string[];
  favourites: readonly string[];
  inUse: readonly string[];
}

const inGroup = (family: { conifer: boolean } | undefined, { group }: SpeciesFilter): boolean =>
  !group || family?.conifer === (group === 'conifer');

/** Returns whether a catalog entry is of the filter's region and group; null where all are. */
export function entryTest(
  { entries, tables }: Catalog,
  filter: SpeciesFilter,
): ((entry: number) => boolean) | null {
  if (!filter.region && !filter.group) return null;
  const bit = filter.region ? regionBit(filter.region) : 0;
  const families = tables.families.map((family) => inGroup(family, filter));
  const { regions, family } = entries;
  return (entry) => (regions[entry]! & bit) === bit && families[family[entry]!]!;
}

/** Returns whether a personal species passes. One that is not built in has no region. */
export function personalTest(
  catalog: Catalog | null,
  personal: PersonalSpecies,
  filter: SpeciesFilter,
): (species: Species, entry: number | null) => boolean {
  const { only, region } = filter;
  const ids =
    only && new Set(personal[only].map((one) => (typeof one === 'string' ? one : one.id)));
  const passes = catalog && entryTest(catalog, filter);
  const known = filter.group && catalog?.tables.families.filter(({ name }) => name !== '');
  const families = new Map(known?.map((family) => [family.name, family]));
  return ({ id, family }, entry) => {
    if (ids && !ids.has(id)) return false;
    return entry === null
      ? !region && inGroup(families.get(family), filter)
      : !passes || passes(entry);
  };
}
