import { listProducts } from '@/db/products';
import { listProjects, readProject } from '@/db/projects';
import { deleteTree, updateTree } from '@/db/trees';
import { computeResults } from '@/forestry/results';

import { projectFileOf } from '../../dev/samples/projectFileOf';
import { fullProject } from './fullProject';
import { byIds, inEnglish, newDevice } from './support';

const { bundle, pictures } = fullProject();
const { id } = bundle.project;
const COPY = { mode: 'copy', name: 'Second' };
let file, device;

beforeEach(async () => {
  file = await projectFileOf(bundle, pictures);
  device = await newDevice();
  await device.importFile(file);
});

const column = async (query) => (await device.sqlite.query(query, [])).flat();

test('Replace leaves exactly the file’s version, and no file of the old one', async () => {
  const desktop = await newDevice();
  await desktop.importFile(file);
  await deleteTree(desktop.db, bundle.trees[0]);
  await updateTree(device.db, bundle.trees[1], { dbhCm: 50 });

  await device.importFile(await desktop.exportFile(id));
  expect(await device.read(id)).toEqual(await desktop.read(id));
  expect(await device.db.read(listProjects)).toMatchObject([{ treeCount: 1 }]);
  expect(device.photoFiles.files.size).toBe(3);
});

test('Keep both adds a copy with new ids, the same figures and its own photo files', async () => {
  const { projectId } = await device.importFile(file, COPY);
  const [original, copy] = [await device.read(id), await device.read(projectId)];
  const uuids = (data) => JSON.stringify(data).match(/[\da-f-]{36}/g);
  const catalogSpecies = bundle.species.find(({ kind }) => kind === 'own').id;

  expect(new Set(uuids(copy).filter((one) => uuids(original).includes(one)))).toEqual(
    new Set([catalogSpecies]),
  );
  expect(copy).toMatchObject({
    project: { name: 'Second' },
    baseVersion: null,
    backupRecord: null,
  });
  expect(computeResults(copy).overall.volume).toEqual(computeResults(original).overall.volume);
  expect(byIds(original)).toEqual(byIds(bundle));
  expect(device.photoFiles.files.size).toBe(8);
  expect(await (await newDevice()).importFile(await device.exportFile(projectId))).toEqual({
    projectId,
    missingPhotos: 0,
  });
});

test.each([{ mode: 'replace' }, COPY])(
  '$mode from a file without pictures uses those on the device',
  async (options) => {
    const { projectId, missingPhotos } = await device.importFile(
      await projectFileOf(bundle),
      options,
    );
    const kept = await device.pictures(projectId);
    expect((await device.read(projectId)).photos.map((photo) => kept.get(photo.id))).toEqual([
      ...pictures.values(),
    ]);
    expect(missingPhotos).toBe(0);
  },
);

test('own species join the catalog, and nothing that the device had is changed', async () => {
  expect(await column('select scientific from own_species')).toEqual(['Pinus propria']);
  await column('update own_species set density_t_m3 = 0.9');
  await device.importFile(file);
  expect(await column('select density_t_m3 from own_species')).toEqual([0.9]);
  expect((await device.read(id)).species[0]).toMatchObject({ code: 'PP', densityTm3: 0.5 });
  expect(await device.db.read(listProducts)).toMatchObject([
    { name: 'Sawlog' },
    { name: 'Pulpwood' },
  ]);
});

test('the base version travels, while sync and upload states stay on their device', async () => {
  await column(`update projects set sync_state = 'backedUp', base_version = 'later'`);
  await column(`update photos set upload_state = 'uploaded' where owner_type = 'plot'`);
  const desktop = await newDevice();
  await desktop.importFile(await device.exportFile(id));
  expect(await desktop.db.read((sql) => readProject(sql, id))).toMatchObject({
    syncState: 'local',
    baseVersion: 'later',
  });
  expect(await desktop.sqlite.query('select distinct upload_state from photos', [])).toEqual([
    ['pending'],
  ]);

  await device.importFile(file);
  expect(await column('select sync_state, base_version from projects')).toEqual([
    'dirty',
    bundle.baseVersion,
  ]);
  expect(await column(`select owner_type from photos where upload_state = 'uploaded'`)).toEqual([
    'plot',
  ]);
});

/** Fails the import at each of the points that `sabotage` counts, until one gets through. */
async function expectUndoneAtEveryStep(sabotage) {
  const before = await device.contents();
  let left;
  const options = sabotage(() => {
    if (left-- === 0) throw new Error('No space left on device');
  });
  for (let step = 0; ; step++) {
    left = step;
    const outcome = await device.importFile(file, options).catch(inEnglish);
    if (outcome.projectId) return expect(step).toBeGreaterThan(3);
    expect(outcome).toMatch(/storage is full/);
    expect(await device.contents()).toEqual(before);
  }
}

test('stopping at any step of the progress undoes everything', () =>
  expectUndoneAtEveryStep((step) => ({ onProgress: async () => step() })));

test('a disk that fills at any photo leaves everything as it was', () =>
  expectUndoneAtEveryStep((step) => {
    const { write } = device.photoFiles;
    device.photoFiles.write = (path, jpeg) => write(path, jpeg).then(step);
  }));

test('a disk that fills at any insert leaves everything as it was', () =>
  expectUndoneAtEveryStep((step) => {
    const { write } = device.db;
    const failing = (sql) => async (text, params) => {
      if (text.startsWith('insert')) step();
      return sql.raw(text, params);
    };
    device.db.write = (work) =>
      write((sql) => work(Object.create(sql, { raw: { value: failing(sql) } })));
  }));
