import fc from 'fast-check';

import { plotReach, slopeReach } from '@/forestry/plotGeometry';
import { plotResults } from '@/forestry/plotResults';
import { computeResults, selectUnits } from '@/forestry/results';
import {
  standByDiameter,
  standByQuality,
  standBySpecies,
  standBySpeciesAndDiameter,
} from '@/forestry/standTables';
import { sumOf } from '@/forestry/statistics';
import { MEASURES } from '@/forestry/summary';
import { formFactorFor, treeStock } from '@/forestry/tree';
import { treesNeedingAttention } from '@/forestry/treeResults';
import { PROJECT_DEFAULTS } from '@/model/project';
import { UNIDENTIFIED } from '@/model/species';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { syntheticProject } from '../../dev/samples/syntheticProject';
import { holds } from '../support/properties';

const TREE = { dbhCm: 30, heightM: 20 };

/** Strata given as an area and the number of trees in each 500 m² plot. */
function survey(...strata) {
  const builder = new ProjectBuilder();
  for (const [areaHa, counts] of strata) {
    const unit = builder.unit({ areaHa });
    for (const count of counts) {
      const plot = builder.plot(unit, { isEmpty: count === 0 });
      for (let i = 0; i < count; i++) builder.tree(plot, TREE);
    }
  }
  return builder;
}

test('the specification’s tree', () => {
  const { volume, biomass, carbon, co2e } = treeStock(30, 20, UNIDENTIFIED, PROJECT_DEFAULTS);
  expect(volume).toBeCloseTo(0.707, 3);
  expect(biomass).toBeCloseTo(0.45946, 5);
  expect(carbon).toBeCloseTo(0.216, 3);
  expect(co2e).toBeCloseTo(0.792, 3);
});

test.each([
  [{}, 0.42],
  [{ fixedFormFactor: true }, 0.5],
  [{ heightKind: 'merchantable', formFactor: 0.7 }, 0.7],
])('a species’ form factor of 0.42 under %j becomes %d', (settings, value) => {
  expect(formFactorFor({ ...PROJECT_DEFAULTS, ...settings }, { formFactor: 0.42 }).value).toBe(
    value,
  );
});

test('plots are taped longer on a slope', () => {
  expect(plotReach('circular', 100 * Math.PI)).toBeCloseTo(10, 12);
  expect(slopeReach('circular', 100 * Math.PI, 60)).toBeCloseTo(10 * Math.SQRT2, 12);
  expect(slopeReach('square', 400, 60)).toBeCloseTo(40, 12);
});

test('strata are weighted by area, not by their number of plots', () => {
  // 100, 120, 80 trees/ha on 8 ha: SE² = 400/3 × (1 − 0.15/8). 0 and 40 on 2 ha: SE² = 800/2 × (1 − 0.1/2).
  const { overall } = computeResults(survey([8, [5, 6, 4]], [2, [0, 2]]).data);
  const se = Math.sqrt(0.64 * 130.833333333 + 0.04 * 380);
  expect(overall.trees.perHa).toBeCloseTo(84, 9);
  expect(overall.trees.total).toBeCloseTo(840, 9);
  expect(overall.trees.error.df).toBe(3);
  expect(overall.trees.error.perHa).toBeCloseTo(3.182446 * se, 4);
  expect(overall.quadraticMeanDbhCm).toBeCloseTo(30, 9);
  expect(overall.targetMet).toBe(false);
});

test('each plot is expanded by its own size', () => {
  const builder = survey([10, [1]]);
  builder.tree(builder.plot(builder.data.units[0], { sizeM2: 100 }), { dbhCm: 30, heightM: 14 });
  const { overall } = computeResults(builder.data);
  expect(overall.trees.perHa).toBeCloseTo((20 + 100) / 2, 9);
  expect(overall.meanHeightM).toBeCloseTo((20 * 20 + 100 * 14) / 120, 9);
});

test('planned plots, drafts and unmeasured units are left out; dead trees have their own line', () => {
  const builder = survey([6, [2]], [4, []]);
  const [unit] = builder.data.units;
  builder.tree(builder.plot(unit), { heightM: 20 });
  builder.tree(builder.plot(unit), { dbhCm: 50, dead: true });
  const results = computeResults(builder.data);
  expect(plotResults(results).map(({ status }) => status)).toEqual([
    'measured',
    'planned',
    'measured',
  ]);
  expect(results.overall).toMatchObject({
    areaHa: 6,
    trees: { perHa: 20 },
    deadTrees: { perHa: 10 },
  });
  expect(results.overall.volume.perHa).toBeCloseTo(14.137, 3);
  expect(results.units[1].summary).toBeNull();
  expect(treesNeedingAttention(results)).toEqual({ draft: [2], halfTyped: [], needsHeight: [] });
});

test('a unit with one plot leaves the project without an error', () => {
  const results = computeResults(survey([5, [3, 4]], [5, [2]]).data);
  expect(results.overall.volume.error).toBeNull();
  expect(results.overall.targetMet).toBeNull();
  expect(selectUnits(results, [results.units[0].unit.id]).overall.trees).toMatchObject({
    perHa: 70,
    error: { df: 1 },
  });
});

test('a tree with no height withholds volume from its plot, unit and project only', () => {
  const builder = survey([5, [1, 1]], [5, [1, 1]]);
  builder.tree(builder.data.plots[0], { dbhCm: 30 });
  const results = computeResults(builder.data);
  expect(results.overall).toMatchObject({
    volume: null,
    co2e: null,
    missingHeights: 1,
    trees: { perHa: 25 },
  });
  expect(results.units.map(({ summary }) => summary.volume === null)).toEqual([true, false]);
  expect(plotResults(results).map(({ perHa }) => perHa.volume === null)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('a census sums its started units, with no error', () => {
  const builder = new ProjectBuilder({ method: 'census' });
  builder.unit({ areaHa: 6 });
  const rest = builder.unit();
  builder.tree(rest, TREE);
  builder.tree(rest, TREE);
  expect(computeResults(builder.data).overall.targetMet).toBeNull();
  expect(computeResults(builder.data).overall.trees).toMatchObject({
    areaHa: 4,
    total: 2,
    perHa: 0.5,
    error: { total: 0 },
  });
});

test('a diameter on a class limit belongs to the upper class, in inches too', () => {
  const builder = survey([10, []]);
  builder.tree(builder.plot(builder.data.units[0]), { dbhCm: 15.239999999999998, heightM: 9 });
  expect(standByDiameter(computeResults(builder.data), 5.08)[0].fromCm).toBeCloseTo(15.24, 9);
});

const forests = fc
  .record({
    trees: fc.integer({ min: 120, max: 300 }),
    plots: fc.constantFrom(0, 6, 13),
    units: fc.integer({ min: 1, max: 3 }),
    seed: fc.nat(),
  })
  .map((size) => syntheticProject({ ...size, species: 5, measuredHeights: 0.4 }));

test('every stand table adds up to the project’s figures', () => {
  holds(
    fc.property(forests, (data) => {
      const results = computeResults(data);
      for (const rows of [
        standBySpecies(results),
        standByDiameter(results, 5),
        standByQuality(results),
        standBySpeciesAndDiameter(results, 10),
      ]) {
        for (const measure of MEASURES)
          expect(sumOf(rows, (row) => row.perHa[measure])).toBeCloseTo(
            results.overall[measure].perHa,
            7,
          );
      }
      expect(sumOf(standBySpecies(results), (row) => row.importance)).toBeCloseTo(300, 9);
    }),
    30,
  );
});

test('the order of the trees changes no figure', () => {
  holds(
    fc.property(forests, (data) => {
      const shuffled = { ...data, trees: [...data.trees].sort((a, b) => a.dbhCm - b.dbhCm) };
      expect(computeResults(shuffled).overall.co2e.perHa).toBeCloseTo(
        computeResults(data).overall.co2e.perHa,
        7,
      );
    }),
    30,
  );
});
