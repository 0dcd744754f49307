import { createLocale } from '@/core/i18n/locale';
import { valueEntries } from '@/features/catalog/valueEntries';
import { withValues } from '@/model/coefficients';
import { UNIDENTIFIED } from '@/model/species';
import { loadCatalog } from '@/workflows/species/loadCatalog';
import { newFieldName, newOwnSpecies } from '@/workflows/species/newSpecies';
import { taperProblem } from '@/workflows/species/speciesRules';

const metric = createLocale('en', 'metric');

test.each([
  ['metric', '650', /kg\/m³\. If so, enter 0\.65\st\/m³/],
  ['us', '650', /kg\/m³\. If so, enter 40\.6\slb\/ft³/],
  ['us', '0,65', /g\/cm³\. If so, enter 40\.6\slb\/ft³/],
  ['metric', '7', /^Must be from 0\.05 to 1\.5\st\/m³\.$/],
])('in %s units a density of %s is refused, with any hint that fits', (system, text, message) => {
  expect(
    valueEntries(UNIDENTIFIED).densityTm3.read(text, createLocale('en', system)).error,
  ).toMatch(message);
});

test.each([
  [[null, null, null], null],
  [[0.99496, -1.98993, 0.99496], null],
  [[1.2, null, 0.8], metric.t.catalog.taperIncomplete],
  [[1.2, 2, 0.8], metric.t.catalog.taperNotAStem],
  [[-2, 1.2, 0.8], metric.t.catalog.taperNotAStem],
])('taper coefficients %j give the problem %p', ([taperB1, taperB2, taperB3], problem) => {
  expect(taperProblem({ taperB1, taperB2, taperB3 }, metric)).toBe(problem);
});

test('a new species starts from its genus; a field name only if it says that it names one', async () => {
  const catalog = await loadCatalog();
  const { densityTm3, bef } = catalog.byId('mora-sp', 'en');
  const ofGenus = { family: 'Fabaceae', densityTm3, bef, formFactor: null };
  const defaults = { densityTm3: 0.5, bef: 1.3, origins: UNIDENTIFIED.origins };
  expect(newOwnSpecies(catalog, 'a', 'mora nova')).toMatchObject({ ...ofGenus, kind: 'own' });
  expect(newOwnSpecies(catalog, 'a', 'Nonesuch nova')).toMatchObject(defaults);
  expect(newFieldName(catalog, 'a', 'Mora sp. 2')).toMatchObject({ ...ofGenus, kind: 'field' });
  expect(newFieldName(catalog, 'a', 'Mora blanca')).toMatchObject(defaults);
});

test('a changed value loses its source, and the others keep theirs', async () => {
  const pine = (await loadCatalog()).byId('pinus-taeda', 'en');
  const { origins } = withValues(
    pine,
    { densityTm3: 0.5, bef: pine.bef, formFactor: null },
    'user',
  );
  expect(origins).toEqual({
    ...pine.origins,
    density: { level: 'user', sources: [], sampleSize: null, derived: false },
    formFactor: null,
  });
});
