import { statSync } from 'node:fs';

import { range } from 'd3-array';
import * as v from 'valibot';

import { citationOf, citationsFor } from '@/core/citations';
import { createLocale } from '@/core/i18n/locale';
import { describeOrigin } from '@/core/i18n/origins';
import { speciesSchema } from '@/model/species';
import { loadCatalog } from '@/workflows/species/loadCatalog';
import { taperProblem } from '@/workflows/species/speciesRules';

import { accuracyOf, estimateWeighedTrees } from '../../scripts/catalog/accuracy';

const english = createLocale('en', 'metric');
let catalog, all;
beforeAll(async () => {
  catalog = await loadCatalog();
  all = range(catalog.size).map((entry) => catalog.speciesAt(entry, 'es'));
});

test('it has 25,000 species, 17,000 with a density of their own, in 4 MB', () => {
  const species = all.filter(({ scientific }) => !scientific.endsWith(' sp.'));
  expect(species.length).toBeGreaterThanOrEqual(25_000);
  expect(
    species.filter(({ origins }) => origins.density.level === 'species').length,
  ).toBeGreaterThanOrEqual(17_000);
  expect(statSync('assets/catalog.json').size).toBeLessThanOrEqual(4e6);
});

test('every entry can travel in a project file, and is found again by its id', () => {
  expect(all.filter((species) => !v.is(speciesSchema, species))).toEqual([]);
  expect(all.filter(({ id }, entry) => entry > 0 && id <= all[entry - 1].id)).toEqual([]);
  const sample = [...range(0, all.length, 50), all.length - 1];
  expect(sample.map((entry) => catalog.entryOf(all[entry].id))).toEqual(sample);
  expect(['', 'pinus', 'zzz'].map((id) => catalog.entryOf(id))).toEqual([null, null, null]);
});

test('every value has a source with a citation', () => {
  const unsourced = all.filter(
    ({ formFactor, taperB1, origins }) =>
      (formFactor === null) !== (origins.formFactor === null) ||
      (taperB1 === null) !== (origins.taper === null) ||
      Object.values(origins).some((origin) => origin?.sources.length === 0),
  );
  expect(unsourced).toEqual([]);
  expect(citationsFor(all).filter(({ short, full }) => short === full)).toEqual([]);
  expect(citationOf('constructor').short).toBe('constructor');
});

test('every taper curve passes the check on typed ones, so that a copy can be saved', () => {
  expect(all.filter((species) => taperProblem(species, english))).toEqual([]);
});

test('loblolly pine has its published density and the form factor of its measured stems', () => {
  const pine = catalog.byId('pinus-taeda', 'en');
  expect(pine).toMatchObject({
    common: 'Loblolly pine',
    family: 'Pinaceae',
    code: 'PINTAE',
    densityTm3: 0.47,
    formFactor: 0.46,
  });
  expect(describeOrigin(pine.origins.density, english)).toBe(
    'Species value · USDA FIA · published',
  );
  expect(describeOrigin(pine.origins.formFactor, english)).toBe(
    'Species value · LegacyTreeData · n\u00a0=\u00a03,113 · derived',
  );
});

test('teak has no placeholder density, and red pine is not taken for ponderosa', () => {
  expect(catalog.byId('tectona-grandis', 'pt')).toMatchObject({
    common: 'Teca',
    formFactor: null,
    origins: { density: { sources: ['gwdd2'] } },
  });
  expect(catalog.byId('pinus-resinosa', 'en').common).toBe('Red pine');
});

describe('the report on weighed trees', () => {
  const row = (scientific, dbh_cm, height_m, aboveground_kg) => ({
    scientific,
    dbh_cm,
    height_m,
    aboveground_kg,
  });

  test('takes complete rows of 10 cm or more whose species is known', () => {
    const trees = estimateWeighedTrees(catalog, [
      row('Tectona grandis L.f.', '30', '20', '500'),
      row('Tectona grandis', '9.9', '10', '30'),
      row('Tectona grandis', '30', '', '500'),
      row('Tectona grandis', '30', '20', 'NA'),
      row('Unknown', '30', '20', '500'),
    ]);
    const { densityTm3, bef } = catalog.byId('tectona-grandis', 'en');
    expect(trees).toHaveLength(1);
    expect(trees[0].estimatedKg).toBeCloseTo(706.858 * densityTm3 * bef, 2);
  });

  test('gives the bias of the total and the median error', () => {
    const trees = [
      [110, 100],
      [160, 200],
      [150, 100],
    ].map(([estimatedKg, weighedKg]) => ({ estimatedKg, weighedKg }));
    expect(accuracyOf(trees)).toEqual({ trees: 3, totalBiasPct: 5, medianErrorPct: 20 });
  });

  test('names the columns that are missing', () => {
    expect(() => estimateWeighedTrees(catalog, [{ scientific: 'x', dbh_cm: '3' }])).toThrow(
      'height_m, aboveground_kg',
    );
  });
});
