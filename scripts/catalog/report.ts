/** Compares the shipped catalog and engine with weighed trees: `npm run catalog:report -- FILE`. */
import { range, rollup } from 'd3-array';

import { COEFFICIENTS, type Coefficient } from '@/model/coefficients';
import { loadCatalog } from '@/workflows/species/loadCatalog';

import { readCsv } from '../readCsv';
import { accuracyOf, estimateWeighedTrees } from './accuracy';
import { runWithPath } from './command';
import { isGenus } from './taxonomy';

void runWithPath('catalog:report -- FILE', async (file) => {
  const catalog = await loadCatalog();
  const trees = estimateWeighedTrees(catalog, readCsv(file));
  const species = range(catalog.size)
    .map((entry) => catalog.speciesAt(entry, 'en'))
    .filter(({ scientific }) => !isGenus(scientific));

  console.log('Species by the level of each value');
  const levelsOf = (coefficient: Coefficient): Record<string, number> =>
    Object.fromEntries(
      rollup(
        species,
        ({ length }) => length,
        ({ origins }) => origins[coefficient]?.level ?? 'none',
      ),
    );
  console.table(
    Object.fromEntries(COEFFICIENTS.map((coefficient) => [coefficient, levelsOf(coefficient)])),
  );
  console.log('Weighed trees by the level of their BEF');
  console.table(
    Object.fromEntries(rollup(trees, accuracyOf, (tree) => tree.species.origins.bef.level)),
  );
  console.log(
    JSON.stringify({
      species: species.length,
      withOwnDensity: levelsOf('density').species,
      ...accuracyOf(trees),
    }),
  );
});
