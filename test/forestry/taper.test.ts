import fc from 'fast-check';

import { computeResults } from '@/forestry/results';
import { buckerFor } from '@/forestry/taper/bucking';
import { profilerFor } from '@/forestry/taper/chooseProfile';
import { productResults } from '@/forestry/taper/productResults';
import { LIMITS } from '@/model/limits';
import { PROJECT_DEFAULTS } from '@/model/project';
import { UNIDENTIFIED } from '@/model/species';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { between, holds } from '../support/properties';

const G30 = (Math.PI / 4) * 0.09;
const profileOf = ({ project = {}, species = {}, dbhCm = 30, heightM = 20, points = [] }) =>
  profilerFor({ ...PROJECT_DEFAULTS, ...project }, { ...UNIDENTIFIED, ...species })(
    dbhCm,
    heightM,
    points.map(([height, diameterCm]) => ({ heightM: height, diameterCm })),
  );
const diameters = (profile, heights) =>
  heights.map((height) => Number(profile.diameterAt(height).toFixed(9)));

test('measured points are joined by lines, with DBH where they do not span breast height', () => {
  expect(
    diameters(
      profileOf({
        points: [
          [10, 20],
          [5.3, 26],
        ],
      }),
      [0, 1.3, 3.3, 15, 20],
    ),
  ).toEqual([30, 30, 28, 10, 0]);
  expect(
    diameters(
      profileOf({
        points: [
          [0.3, 40],
          [2.3, 36],
        ],
      }),
      [0, 1.3],
    ),
  ).toEqual([40, 38]);
});

test('a merchantable bole does not end in a tip', () => {
  const project = { heightKind: 'merchantable', formFactor: 0.7 };
  expect(profileOf({ project, points: [[10, 24]] }).diameterAt(20)).toBe(24);
  expect(profileOf({ project }).diameterAt(20)).toBeCloseTo(30 * Math.sqrt(0.4), 9);
  expect(profileOf({ project }).volumeBetween(0, 20)).toBeCloseTo(G30 * 20 * 0.7, 12);
});

test('a species model is cut off at zero', () => {
  // 1 − 2z reaches zero half-way up, and encloses a quarter of the cylinder.
  const profile = profileOf({ species: { taperB1: 1, taperB2: -2, taperB3: 0 } });
  expect(profile.kind).toBe('species');
  expect(diameters(profile, [7.5, 15])).toEqual([15, 0]);
  expect(profile.volumeBetween(0, 20)).toBeCloseTo(G30 * 5, 12);
});

test('the form-factor profile passes through DBH and holds g·H·form factor', () => {
  holds(
    fc.property(
      between({ min: 12, max: 90 }),
      between({ min: 0.35, max: 1 }),
      (heightM, formFactor) => {
        const profile = profileOf({ project: { formFactor }, heightM });
        expect(profile.diameterAt(1.3)).toBeCloseTo(30, 9);
        expect(profile.volumeBetween(0, heightM)).toBeCloseTo(G30 * heightM * formFactor, 9);
      },
    ),
  );
});

test('a tree too short for its form factor takes the profile of least volume', () => {
  // With ln(H/(H − 1.3)) = 1/2 that is k = 1, whose form factor is √e / 2.
  const heightM = 1.3 / (1 - Math.exp(-0.5));
  expect(profileOf({ heightM }).volumeBetween(0, heightM)).toBeCloseTo(
    (G30 * heightM * Math.sqrt(Math.E)) / 2,
    12,
  );
});

test('products are cut in order, longest length first, and scaled to the hectare', () => {
  const builder = new ProjectBuilder();
  builder.product('Saw', 23, [3, 5]);
  builder.product('Pulp', 10, [4]);
  // A cone that loses 2 cm a metre: saw logs of 5 m and 3 m, 4 m of pulp, and an 8 m tip.
  builder.taper(builder.tree(builder.plot(builder.unit()), { dbhCm: 38, heightM: 20.3 }), [
    [0.3, 40],
  ]);
  const perHa = (squaredCmMetres) => expect.closeTo((20 * squaredCmMetres * Math.PI) / 40_000, 9);
  expect(productResults(computeResults(builder.data)).map(({ volume }) => volume.perHa)).toEqual([
    perHa((5 * (40 ** 2 + 30 ** 2)) / 2 + (3 * (30 ** 2 + 24 ** 2)) / 2),
    perHa((4 * (24 ** 2 + 16 ** 2)) / 2),
    perHa((8 * 16 ** 2) / 3),
  ]);
});

const coefficient = fc.oneof(between(LIMITS.taperCoefficient), between({ min: -2.5, max: 2.5 }));
const shares = fc.uniqueArray(
  fc.tuple(between({ min: 0, max: 1 }), between(LIMITS.taperDiameterCm)),
  { minLength: 1, selector: ([share]) => share },
);
const products = fc.array(
  fc.record({
    minSmallEndCm: between({ min: 0, max: 60 }),
    lengthsM: fc.array(between({ min: 0.3, max: 12 }), { minLength: 1, maxLength: 3 }),
    priority: fc.nat(9),
  }),
  { maxLength: 4 },
);

test.each([
  ['measured', { shares, heightKind: fc.constantFrom('total', 'merchantable') }],
  [
    'species',
    { species: fc.record({ taperB1: coefficient, taperB2: coefficient, taperB3: coefficient }) },
  ],
  ['formFactor', {}],
  ['bole', { heightKind: fc.constant('merchantable') }],
])('logs from a %s profile obey the bucking rules', (kind, particulars) => {
  const stems = fc.record({
    dbhCm: between(LIMITS.dbhCm),
    heightM: between(LIMITS.heightM),
    formFactor: between(LIMITS.formFactor),
    merchShare: fc.option(between({ min: 0, max: 1 })),
    ...particulars,
  });
  holds(
    fc.property(
      stems,
      products,
      ({ formFactor, heightKind = 'total', merchShare, ...stem }, list) => {
        const points = stem.shares?.map(([share, diameter]) => [share * stem.heightM, diameter]);
        const profile = profileOf({ ...stem, points, project: { formFactor, heightKind } });
        const merchHeightM = merchShare === null ? null : merchShare * stem.heightM;
        const { logs, wasteFromM, wasteM3 } = buckerFor(list)(profile, merchHeightM);
        const ends = logs.map((log) => log.startM + log.lengthM);
        const volumes = [
          wasteM3,
          profile.volumeBetween(0, stem.heightM),
          ...logs.map((log) => log.volumeM3),
        ];

        expect(profile.kind).toBe(kind);
        expect([...logs.map((log) => log.startM), wasteFromM]).toEqual([0.3, ...ends]);
        expect(ends.filter((end) => end > (merchHeightM ?? stem.heightM) + 1e-8)).toEqual([]);
        expect(logs.filter((log) => !(log.smallEndCm >= log.product.minSmallEndCm - 1e-8))).toEqual(
          [],
        );
        expect(volumes.filter((volume) => !(Number.isFinite(volume) && volume >= 0))).toEqual([]);
      },
    ),
    500,
  );
});
