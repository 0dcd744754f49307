import { group, mean } from 'd3-array';

import type { CitationKey } from '@/core/citations';
import type { Origin } from '@/model/species';

import type { CsvRow } from '../readCsv';
import type { Family } from './families';
import { derived, published, rounded, type Sourced, type Sources } from './sources';
import { genusEntry, isGenus, type Taxonomy } from './taxonomy';

const estimate = (level: Origin['level'], row: CsvRow | undefined): Sourced | undefined =>
  row && { value: Number(row.density_t_m3), origin: published(level, ['gwdd2']) };

const meanOfRecords = (level: Origin['level'], rows: CsvRow[] | undefined): Sourced | undefined =>
  rows && {
    value: rounded(mean(rows, (row) => Number(row.density_t_m3))!),
    origin: (rows.length === 1 ? published : derived)(level, ['gwdd1'], rows.length),
  };

const meanOfSpecies = (
  level: Origin['level'],
  members: Sourced[] | undefined,
): Sourced | undefined =>
  members && {
    value: rounded(mean(members, ({ value }) => value)!),
    origin: derived(
      level,
      members.flatMap(({ origin }) => origin.sources as CitationKey[]),
      members.length,
    ),
  };

/** Basic density: the species' own, else its genus's, else its family's, else the mean of all. */
export function densities(
  sources: Sources,
  taxonomy: Taxonomy,
  familyOf: (entry: string) => Family,
): (entry: string) => Sourced {
  const estimates = taxonomy.byEntry(sources.densityV2);
  const familyEstimates = group(
    sources.densityV2.filter(({ level }) => level === 'family'),
    (row) => row.family,
  );
  const records = taxonomy.byEntry(sources.densityV1);
  // Most of FIA's densities are placeholders. The rest were measured, so come before estimates.
  const fia = taxonomy.byEntry(sources.fia.filter((row) => row.wood_sg_is_species_value === 'yes'));

  const ofSpecies = (entry: string): Sourced | undefined => {
    if (isGenus(entry)) return undefined;
    const listed = fia.get(entry)?.[0];
    if (listed)
      return { value: Number(listed.wood_sg_green), origin: published('species', ['fia']) };
    return (
      estimate('species', estimates.get(entry)?.[0]) ?? meanOfRecords('species', records.get(entry))
    );
  };
  const measured = taxonomy.names.flatMap((entry) => {
    const own = ofSpecies(entry);
    return own ? [{ ...own, entry }] : [];
  });
  const byGenus = group(measured, ({ entry }) => genusEntry(entry));
  const byFamily = group(measured, ({ entry }) => familyOf(entry).name);
  byFamily.delete('');
  const overall = meanOfSpecies('overall', measured)!;

  return (entry) => {
    const genus = genusEntry(entry);
    const family = familyOf(entry).name;
    return (
      ofSpecies(entry) ??
      estimate('genus', estimates.get(genus)?.[0]) ??
      meanOfSpecies('genus', byGenus.get(genus)) ??
      meanOfRecords('genus', records.get(genus)) ??
      estimate('family', familyEstimates.get(family)?.[0]) ??
      meanOfSpecies('family', byFamily.get(family)) ??
      overall
    );
  };
}
