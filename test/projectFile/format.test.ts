import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getTableColumns, getTableName } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';

import * as schema from '@/db/schema';
import { computeResults } from '@/forestry/results';
import { treeResultAt } from '@/forestry/treeResults';

import { projectFileOf } from '../../dev/samples/projectFileOf';
import { fullProject } from './fullProject';
import { newDevice } from './support';

/** Where each table's rows stand in the JSON. */
const IN_THE_FILE = {
  projects: (json) => ({ ...json.project, baseVersion: json.baseVersion }),
  units: (json) => json.units[0],
  plots: (json) => json.plots[0],
  trees: (json) => json.trees,
  taper_points: (json) => json.taperPoints[0],
  project_species: (json) => json.species[0],
  project_products: (json) => json.products[0],
  pilot_values: (json) => json.pilotValues[0],
  field_points: (json) => json.points[0],
  photos: (json) => json.photos[0],
  report_details: (json) => json.reportDetails,
  backup_records: (json) => json.backupRecord,
};

const LOCAL_ONLY = [
  // The device's own catalog, settings and housekeeping.
  'own_species',
  'products',
  'loose_files',
  // What this device knows of its backups and files.
  'projects.sync_state',
  'projects.revision',
  'projects.sent_version',
  'photos.local_path',
  'photos.remote_path',
  'photos.upload_state',
  // Worked out again by the database.
  'units.tree_count',
  'plots.tree_count',
  'photos.plot_id',
  'photos.tree_id',
  'photos.point_id',
];

async function exported() {
  const { bundle, pictures } = fullProject();
  const device = await newDevice();
  await device.importFile(await projectFileOf(bundle, pictures));
  const entries = unzipSync(await device.exportFile(bundle.project.id));
  return { bundle, device, entries, json: JSON.parse(strFromU8(entries['project.json'])) };
}

test('every table and column is in the file or listed as local only', async () => {
  const { device, json } = await exported();
  const columns = await device.sqlite.query(
    `select t.name, c.name from sqlite_master t, pragma_table_xinfo(t.name) c where t.type = 'table'`,
    [],
  );
  const leftOut = columns.flatMap(([table, column]) => {
    if (!IN_THE_FILE[table]) return [table];
    const described = Object.values(schema).find((one) => getTableName(one) === table);
    const [key] = Object.entries(getTableColumns(described)).find(
      ([, { name }]) => name === column,
    );
    const travels = key === 'projectId' || IN_THE_FILE[table](json)[key] !== undefined;
    return travels ? [] : [`${table}.${column}`];
  });
  expect(new Set(leftOut)).toEqual(new Set(LOCAL_ONLY));
});

test('the file is a zip of project.json and one JPEG for each photo', async () => {
  const { bundle, entries, json } = await exported();
  expect(Object.keys(entries)).toEqual([
    'project.json',
    ...bundle.photos.map(({ id }) => `photos/${id}.jpg`),
  ]);
  expect(json.formatVersion).toBe(1);
  expect(json.trees.dbhCm).toEqual([30, 41.5, null]);
});

test('it lists the logs of the trees that have taper points', async () => {
  const { bundle, json } = await exported();
  const log = {
    id: expect.any(String),
    treeId: bundle.trees[0].id,
    productId: bundle.products[0].id,
    lengthM: 4,
  };
  // Smalian: 4 × (0.090792 + 0.061575) / 2, and 4 × (0.061575 + 0.038013) / 2.
  expect(json.logs).toEqual([
    {
      ...log,
      startM: 0.3,
      smallEndCm: expect.closeTo(28, 9),
      volumeM3: expect.closeTo(0.30473, 4),
    },
    {
      ...log,
      startM: 4.3,
      smallEndCm: expect.closeTo(22, 9),
      volumeM3: expect.closeTo(0.19918, 4),
    },
  ]);
});

test('a file written by release 1.0.0 opens', async () => {
  const device = await newDevice();
  const { projectId } = await device.importFile(
    readFileSync(join(__dirname, '../fixtures/project-1.0.0.stemtally')),
  );
  const bundle = await device.read(projectId);
  expect(bundle).toMatchObject({
    project: { name: 'Talhão São João', areaHa: 10 },
    units: [{ areaHa: 6 }, { areaHa: null }],
    plots: [{ lat: -25.4284, lon: -49.2733, slopeDeg: 12, isPilot: true }, { isEmpty: true }],
    trees: [
      { dbhCm: 30, heightM: 20, quality: 1 },
      { merchHeightM: 15, dead: true, notes: 'Raio\n“queimada”' },
      { dbhCm: null, draft: { dbhCm: { text: '400', unit: 'cm' } } },
    ],
    taperPoints: [34, 28, 22, 15].map((diameterCm) => ({ diameterCm })),
    products: [{ name: 'Veneer', minSmallEndCm: 20, lengthsM: [4] }],
    pilotValues: [{ volumeM3Ha: 120 }],
    points: [{ label: 'Gate' }],
    photos: ['project', 'plot', 'tree', 'point'].map((ownerType) => ({ ownerType })),
    reportDetails: { client: 'Serraria' },
    backupRecord: { id: bundle.baseVersion, sizeBytes: 900 },
  });
  expect(treeResultAt(computeResults(bundle), 0).stock.volume).toBeCloseTo(0.707, 3);
  expect([...(await device.pictures(projectId)).get(bundle.photos[2].id)]).toEqual([
    0xff, 0xd8, 2, 0x50, 0x4b, 7, 8, 0xff, 0xd9,
  ]);
});
