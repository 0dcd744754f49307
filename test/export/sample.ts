import { ProjectBuilder } from '../../dev/samples/projectBuilder';

/** π/4 · 0.3² · 20 · 0.5: the volume of each of the sample's live trees. */
export const TREE_M3 = 0.7068583470577035;

/**
 * North, 6 ha, has plots of 500 m² with 1 and 3 such trees; South, 4 ha, with 0 and 2. In trees a
 * plot the mean is 0.6·2 + 0.4·1 = 1.6 and SE² = 0.36·(1 − 0.1/6) + 0.16·(1 − 0.1/4) = 0.51.
 */
export const SAMPLE = {
  perHa: 1.6 * 20 * TREE_M3,
  /** Student's t at 95 % and 2 degrees of freedom is 4.30265. */
  error: 4.302652729749464 * Math.sqrt(0.51) * 20 * TREE_M3,
};

export function sampleProject(settings = {}) {
  const builder = new ProjectBuilder(settings);
  const { data } = builder;
  const published = { level: 'species', sources: ['gwdd1'], sampleSize: 12, derived: false };
  const pine = builder.species('Pinus radiata', { common: 'Radiata pine' });
  pine.origins = { ...pine.origins, density: published };
  const teak = builder.species('Tectona grandis');
  const north = builder.unit({ name: 'North', areaHa: 6 });
  const south = builder.unit({ name: 'South', areaHa: 4 });
  const plant = (plot, count, { id: speciesId }) =>
    Array.from({ length: count }, () => builder.tree(plot, { dbhCm: 30, heightM: 20, speciesId }));

  const first = builder.plot(north, {
    code: '007',
    isPilot: true,
    lat: -23.55052,
    lon: -46.633308,
    accuracyM: 22,
  });
  const [tapered] = plant(first, 1, pine);
  builder.tree(first, { dbhCm: 40, dead: true, speciesId: pine.id });
  plant(builder.plot(north, { isPilot: true, lat: -23.552, lon: -46.631, accuracyM: 4 }), 3, pine);
  builder.plot(south, { isEmpty: true });
  const [southern] = plant(builder.plot(south), 2, teak);
  builder.plot(south);

  builder.product('Sawlog', 20, [4]);
  builder.taper(tapered, [
    [0.3, 32],
    [4.3, 26],
    [8.3, 19],
  ]);
  const { id: projectId, createdAt } = data.project;
  const place = { projectId, lat: -23.551, lon: -46.632, accuracyM: 5 };
  data.points.push({ ...place, id: builder.newId(), label: 'Gate', createdAt });
  for (const { id: ownerId } of [tapered, southern]) {
    data.photos.push({
      ...place,
      id: builder.newId(),
      ownerType: 'tree',
      ownerId,
      positionFrom: 'gps',
      takenAt: createdAt,
    });
  }
  return builder;
}
