import { computeResults } from '@/forestry/results';
import { treeResultAt } from '@/forestry/treeResults';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';

/** Adds trees that lie exactly on H = 1.3 + slope × ln(DBH). */
function onCurve(builder, place, slope, { count = 10, ...values } = {}) {
  for (let i = 0; i < count; i++)
    builder.tree(place, {
      dbhCm: 10 + 3 * i,
      heightM: 1.3 + slope * Math.log(10 + 3 * i),
      ...values,
    });
}

function estimate(builder, place, values = {}, taper = []) {
  builder.taper(builder.tree(place, { dbhCm: Math.exp(3), ...values }), taper);
  return treeResultAt(computeResults(builder.data), builder.data.trees.length - 1);
}

function census() {
  const builder = new ProjectBuilder({ method: 'census' });
  return [builder, builder.unit({ areaHa: 5 }), builder.unit({ areaHa: 5 })];
}

test('a tree takes the curve of its species in its unit, its species, its unit, then the project', () => {
  const [builder, here, there] = census();
  const pine = { speciesId: builder.species('Pinus taeda').id };
  onCurve(builder, here, 6, pine);
  const trees = [
    estimate(builder, here, pine),
    estimate(builder, there, pine),
    estimate(builder, here),
    estimate(builder, there),
  ];
  expect(trees.map(({ curve }) => curve.group)).toEqual([
    'speciesInUnit',
    'species',
    'unit',
    'project',
  ]);
  for (const { heightM } of trees) expect(heightM).toBeCloseTo(1.3 + 6 * 3, 9);
});

test.each([
  ['nine heights', { count: 9 }],
  ['dead trees', { dead: true }],
  ['equal heights', { heightM: 17.1 }],
  ['equal diameters', { dbhCm: 23.7 }],
])('%s give no curve', (_name, values) => {
  const [builder, unit] = census();
  onCurve(builder, unit, 6, values);
  expect(estimate(builder, unit)).toMatchObject({ heightM: null, needsHeight: true, stock: null });
});

test.each([
  [
    [4, 8],
    [4, 8],
  ],
  [
    [1, 1, 1, 1, 16],
    [2, 2, 2, 2, 8],
  ],
])('plots with slopes %j scale the shared curve, by half to double, to %j', (slopes, expected) => {
  const builder = new ProjectBuilder();
  const unit = builder.unit();
  for (const slope of slopes) onCurve(builder, builder.plot(unit), slope);
  builder.data.plots.forEach((plot, index) =>
    expect(estimate(builder, plot).heightM).toBeCloseTo(1.3 + 3 * expected[index], 9),
  );
});

test('an estimate stays within 90 m and above what was measured on the tree', () => {
  const [builder, unit] = census();
  onCurve(builder, unit, 20);
  expect(estimate(builder, unit, { dbhCm: 300 }).heightM).toBe(90);
  expect(estimate(builder, unit, { dbhCm: 1 }).heightM).toBeCloseTo(1.4, 9);
  expect(estimate(builder, unit, { merchHeightM: 70 }).heightM).toBe(70);
  expect(estimate(builder, unit, {}, [[75, 4]]).heightM).toBe(75);
});
