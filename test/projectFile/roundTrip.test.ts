import fc from 'fast-check';

import { LIMITS } from '@/model/limits';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { projectFileOf } from '../../dev/samples/projectFileOf';
import { between, holds } from '../support/properties';
import { byIds, newDevice } from './support';

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const few = (arbitrary, maxLength) => fc.array(arbitrary, { maxLength });
const label = fc.string({
  unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constantFrom(...'"\\\n\t\'?')),
});
const name = label.map((text) => `x${text}`);
const time = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const located = fc.record({
  lat: between(LIMITS.lat),
  lon: between(LIMITS.lon),
  accuracyM: maybe(between(LIMITS.accuracyM)),
});
const position = fc.oneof(located, fc.constant({ lat: null, lon: null, accuracyM: null }));
const typed = fc.record({ text: label, unit: label });

const photos = few(
  fc.record({ position, takenAt: time, picture: maybe(fc.uint8Array({ minLength: 1 })) }),
  2,
);
const tree = fc.record({
  values: fc.record({
    number: fc.integer(LIMITS.treeNumber),
    stem: fc.integer(LIMITS.stem),
    dbhCm: maybe(between(LIMITS.dbhCm)),
    heightM: maybe(between(LIMITS.heightM)),
    merchHeightM: maybe(between({ ...LIMITS.merchHeightM, max: LIMITS.heightM.min })),
    quality: fc.constantFrom(null, 1, 2, 3),
    dead: fc.boolean(),
    notes: label,
    draft: maybe(fc.record({ dbhCm: typed, heightM: typed }, { requiredKeys: ['dbhCm'] })),
    updatedAt: time,
  }),
  species: fc.nat(),
  taper: fc.uniqueArray(fc.tuple(between(LIMITS.taperHeightM), between(LIMITS.taperDiameterCm)), {
    maxLength: 3,
    selector: ([heightM]) => heightM,
  }),
  position,
  photos,
});
const plot = fc.record({
  values: fc.record({
    code: name,
    shape: fc.constantFrom('circular', 'square'),
    sizeM2: between(LIMITS.plotSizeM2),
    slopeDeg: maybe(between(LIMITS.slopeDeg)),
    isPilot: fc.boolean(),
    isEmpty: fc.boolean(),
  }),
  trees: few(tree, 5),
  position,
  photos,
});
const plan = fc.record({
  settings: fc.record({
    name,
    areaHa: between({ min: 100, max: 1e6 }),
    method: fc.constantFrom('plots', 'census'),
    stemMeasure: fc.constantFrom('diameter', 'girth'),
    heightKind: fc.constantFrom('total', 'merchantable'),
    formFactor: between(LIMITS.formFactor),
    fixedFormFactor: fc.boolean(),
    carbonFraction: between(LIMITS.carbonFraction),
    targetErrorPct: between(LIMITS.targetErrorPct),
    confidence: fc.constantFrom(0.9, 0.95, 0.99),
    createdAt: time,
    updatedAt: time,
  }),
  species: few(
    fc.record({
      scientific: name,
      common: label,
      kind: fc.constantFrom('builtIn', 'own', 'field'),
      densityTm3: between(LIMITS.densityTm3),
      formFactor: maybe(between(LIMITS.formFactor)),
    }),
    3,
  ),
  products: few(
    fc.tuple(
      name,
      between(LIMITS.minSmallEndCm),
      fc.array(between(LIMITS.logLengthM), { minLength: 1 }),
    ),
    3,
  ),
  units: fc.array(fc.record({ name, areaHa: between({ min: 2, max: 30 }), plots: few(plot, 3) }), {
    minLength: 1,
    maxLength: 3,
  }),
  pilotValues: few(between(LIMITS.pilotVolumeM3Ha), 3),
  points: few(fc.record({ label: name, createdAt: time, position: located, photos }), 2),
  reportDetails: maybe(
    fc.record({
      client: label,
      location: label,
      author: label,
      organisation: label,
      remarks: label,
      logo: fc.constantFrom(null, 'data:image/png;base64,AAAA'),
    }),
  ),
  baseVersion: maybe(fc.uuid()),
  photos,
});

function build({ settings, baseVersion, reportDetails, ...parts }) {
  const builder = new ProjectBuilder(settings);
  const { data } = builder;
  const projectId = data.project.id;
  const pictures = new Map();
  function photograph(ownerType, { id: ownerId }, shots) {
    for (const { position, takenAt, picture } of shots) {
      const id = builder.newId();
      const positionFrom = position.lat === null ? null : 'gps';
      data.photos.push({ id, projectId, ownerType, ownerId, ...position, positionFrom, takenAt });
      if (picture) pictures.set(id, picture);
    }
  }

  parts.species.forEach((values, index) => builder.species(`Species ${index}`, values));
  parts.products.forEach((product) => builder.product(...product));
  parts.pilotValues.forEach((volume) => builder.pilotValue(volume));
  photograph('project', data.project, parts.photos);
  for (const { position, photos, ...values } of parts.points) {
    data.points.push({ id: builder.newId(), projectId, ...values, ...position });
    photograph('point', data.points.at(-1), photos);
  }
  for (const { plots, ...values } of parts.units) {
    const unit = builder.unit(values);
    for (const { values, position, trees, photos } of plots) {
      const place =
        settings.method === 'plots' ? builder.plot(unit, { ...values, ...position }) : unit;
      if (place !== unit) photograph('plot', place, photos);
      for (const { values, position, species, taper, photos } of trees) {
        const speciesId = data.species[species % data.species.length].id;
        const added = builder.tree(place, { ...values, ...position, speciesId });
        builder.taper(added, taper);
        photograph('tree', added, photos);
      }
    }
  }
  return { bundle: { ...data, reportDetails, baseVersion, backupRecord: null }, pictures };
}

test('any project passes through two devices with every value and picture intact', () =>
  holds(
    fc.asyncProperty(plan.map(build), async ({ bundle, pictures }) => {
      const { id } = bundle.project;
      const [phone, desktop] = [await newDevice(), await newDevice()];
      await phone.importFile(await projectFileOf(bundle, pictures));
      const { missingPhotos } = await desktop.importFile(await phone.exportFile(id));
      expect(byIds(await desktop.read(id))).toEqual(byIds(bundle));
      expect(await desktop.pictures(id)).toEqual(pictures);
      expect(missingPhotos).toBe(bundle.photos.length - pictures.size);
    }),
    60,
  ));

test('a project of many batches and pieces keeps its accents and its large picture', async () => {
  const builder = new ProjectBuilder({ method: 'census' });
  const unit = builder.unit();
  for (let i = 0; i < 3000; i++) {
    builder.tree(unit, {
      dbhCm: 5 + i / 70,
      dead: i === 1500,
      notes: `${builder.newId()}🌲ñ`.repeat(i % 40),
    });
  }
  const { id, createdAt: takenAt } = builder.data.project;
  const photo = { id: builder.newId(), projectId: id, ownerType: 'project', ownerId: id, takenAt };
  builder.data.photos.push({ ...photo, lat: null, lon: null, accuracyM: null, positionFrom: null });
  const picture = Buffer.alloc(9_000_000, 'bark and needles');
  const device = await newDevice();
  await device.importFile(await projectFileOf(builder.data, new Map([[photo.id, picture]])));
  expect((await device.read(id)).trees).toEqual(builder.data.trees);
  expect(picture.equals((await device.pictures(id)).get(photo.id))).toBe(true);
});
