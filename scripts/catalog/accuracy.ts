import { groups, median, sum } from 'd3-array';

import { treeStock } from '@/forestry/tree';
import { PROJECT_DEFAULTS } from '@/model/project';
import type { Species } from '@/model/species';
import type { Catalog } from '@/workflows/species/Catalog';
import { speciesLookUp } from '@/workflows/species/lookUp';

import type { CsvRow } from '../readCsv';
import { SMALLEST_DBH_CM } from './sources';

const COLUMNS = ['scientific', 'dbh_cm', 'height_m', 'aboveground_kg'];

export interface WeighedTree {
  species: Species;
  weighedKg: number;
  estimatedKg: number;
}

/** The app's estimate for each complete row of 10 cm or more whose species the catalog has. */
export function estimateWeighedTrees(catalog: Catalog, rows: CsvRow[]): WeighedTree[] {
  const missing = COLUMNS.filter((column) => !rows.some((row) => column in row));
  if (missing.length > 0) throw new Error(`The file has no values for: ${missing.join(', ')}`);

  const lookUp = speciesLookUp(catalog, [], 'en');
  return groups(rows, (row) => row.scientific ?? '').flatMap(([name, trees]) => {
    const { species, by } = lookUp(name);
    if (!species || (by !== 'scientific' && by !== 'synonym')) return [];
    return trees.flatMap((row) => {
      const [dbhCm, heightM, weighedKg] = [
        Number(row.dbh_cm),
        Number(row.height_m),
        Number(row.aboveground_kg),
      ];
      if (!(dbhCm >= SMALLEST_DBH_CM && heightM > 0 && weighedKg > 0)) return [];
      const { biomass } = treeStock(dbhCm, heightM, species, PROJECT_DEFAULTS);
      return { species, weighedKg, estimatedKg: biomass * 1000 };
    });
  });
}

export interface Accuracy {
  trees: number;
  totalBiasPct: number;
  medianErrorPct: number;
}

const percent = (fraction: number): number => Number((100 * fraction).toFixed(2));

export const accuracyOf = (trees: WeighedTree[]): Accuracy => ({
  trees: trees.length,
  totalBiasPct: percent(
    sum(trees, (tree) => tree.estimatedKg) / sum(trees, (tree) => tree.weighedKg) - 1,
  ),
  medianErrorPct: percent(
    median(trees, (tree) => Math.abs(tree.estimatedKg / tree.weighedKg - 1)) ?? NaN,
  ),
});
