import { ProjectBuilder } from '../../dev/samples/projectBuilder';

/** A small project with one of everything, and the pictures of its photos. */
export function fullProject() {
  const builder = new ProjectBuilder({ name: 'Talhão São João' });
  const { data } = builder;
  const { id: projectId, createdAt } = data.project;
  const here = { lat: -25.4284, lon: -49.2733, accuracyM: 4.5 };
  const unit = builder.unit({ areaHa: 6 });
  const plot = builder.plot(unit, { ...here, slopeDeg: 12, isPilot: true });
  builder.plot(builder.unit(), { isEmpty: true, measuredAt: createdAt });
  const pine = builder.species('Pinus propria', { code: 'PP' });
  const unnamed = builder.species('Red bark', { kind: 'field' });
  const tree = builder.tree(plot, {
    speciesId: pine.id,
    dbhCm: 30,
    heightM: 20,
    quality: 1,
    ...here,
  });
  builder.tree(plot, {
    speciesId: unnamed.id,
    dbhCm: 41.5,
    heightM: 24,
    merchHeightM: 15,
    dead: true,
    notes: 'Raio\n“queimada”',
  });
  builder.tree(plot, { draft: { dbhCm: { text: '400', unit: 'cm' } } });
  builder.taper(tree, [
    [0.3, 34],
    [4.3, 28],
    [8.3, 22],
    [12.3, 15],
  ]);
  builder.product('Veneer', 20, [4]);
  builder.pilotValue(120);
  data.points.push({ id: builder.newId(), projectId, label: 'Gate', ...here, createdAt });
  const owners = { project: projectId, plot: plot.id, tree: tree.id, point: data.points[0].id };
  data.photos = Object.entries(owners).map(([ownerType, ownerId], index) => ({
    id: builder.newId(),
    projectId,
    ownerType,
    ownerId,
    ...here,
    positionFrom: 'gps',
    takenAt: `2026-11-16T14:0${index}:00.000Z`,
  }));
  data.reportDetails = {
    client: 'Serraria',
    location: 'Paraná',
    author: 'Ana',
    organisation: '',
    remarks: '',
    logo: null,
  };
  const backupRecord = {
    id: builder.newId(),
    uploadedAt: createdAt,
    sizeBytes: 900,
    formatVersion: 1,
  };
  // Each picture holds the mark that ends a zip entry, which must not end it early.
  const picture = (index) => Uint8Array.of(0xff, 0xd8, index, 0x50, 0x4b, 7, 8, 0xff, 0xd9);
  return {
    bundle: { ...data, baseVersion: backupRecord.id, backupRecord },
    pictures: new Map(data.photos.map(({ id }, index) => [id, picture(index)])),
  };
}
