import { join } from 'node:path';

import type { CitationKey } from '@/core/citations';
import type { Origin } from '@/model/species';

import { readCsv, type CsvRow } from '../readCsv';

const FILES = {
  densityV1: 'density_gwdd_v1',
  densityV2: 'density_gwdd_v2_estimates',
  fia: 'fia_ref_species',
  brazil: 'trees_brazil',
  peru: 'trees_peru_timber',
  tallo: 'trees_tallo_summary',
  synonyms: 'synonyms_brazil',
  commonNames: 'common_names',
  weighedTrees: 'felled_tree_biomass',
  nationalBefs: 'bef_national',
  derivedForms: 'derived_form_taper',
  publishedForms: 'form_factors_published',
};

export type Sources = Record<keyof typeof FILES, CsvRow[]>;

export const readSources = (folder: string): Sources =>
  Object.fromEntries(
    Object.entries(FILES).map(([key, file]) => [key, readCsv(join(folder, `${file}.csv`))]),
  ) as Sources;

export interface Sourced<Value = number> {
  value: Value;
  origin: Origin;
}

const originOf =
  (derived: boolean) =>
  (
    level: Origin['level'],
    sources: Iterable<CitationKey>,
    sampleSize: number | null = null,
  ): Origin => ({
    level,
    sources: [...new Set(sources)].sort(),
    sampleSize,
    derived,
  });

export const published = originOf(false);
export const derived = originOf(true);

/** Means and medians keep no more digits than their measurements had. */
export const rounded = (value: number): number => Number(value.toFixed(3));

/** Smaller trees carry far more crown for their stem than the trees of an inventory do. */
export const SMALLEST_DBH_CM = 10;
