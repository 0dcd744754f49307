import { en } from '@/core/i18n/translations/en';
import { deleteFieldPoint, saveFieldPoint } from '@/db/fieldPoints';
import { deletePhoto, listPhotos } from '@/db/photos';
import { deletePlot, updatePlot } from '@/db/plots';
import { deleteProject, readProject } from '@/db/projects';
import { deleteTree, updateTree } from '@/db/trees';
import { storePhoto } from '@/features/photos/storePhoto';
import { placePhoto, readSubject } from '@/features/photos/subject';
import { NO_POSITION } from '@/model/fields';
import { fitWithin } from '@/services/field/imageSize';
import { createPhotoFiles } from '@/services/field/photoFiles';
import { PhotoStage } from '@/workflows/photos/PhotoStage';
import { sweepPhotoFiles } from '@/workflows/photos/sweepPhotoFiles';

import { databaseWith } from '../../dev/memorySqlite';
import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { fieldDoubles, memoryFolder, memoryPhotoFiles } from '../support/doubles/field';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff);
const FIX = { lat: 9, lon: 9, accuracyM: 5 };

async function forest() {
  const builder = new ProjectBuilder();
  const { project } = builder.data;
  const plot = builder.plot(builder.unit(), { lat: 1, lon: 2, accuracyM: 4 });
  const tree = builder.tree(plot, { dbhCm: 30 });
  const locatedTree = builder.tree(plot, { dbhCm: 30, lat: 3, lon: 4 });
  const point = {
    id: builder.newId(),
    projectId: project.id,
    label: 'Gate',
    lat: 5,
    lon: 6,
    accuracyM: null,
  };
  const db = await databaseWith([builder.data]);
  await saveFieldPoint(db, point);
  const store = memoryPhotoFiles();
  const photosOf = ({ id }) =>
    db.read((sql) => listPhotos(sql, { projectId: project.id, ownerId: id }));
  async function shoot(record, fix = null) {
    const subject = await db.read((sql) => readSubject(sql, record.id, en));
    const photo = {
      ...subject.owner,
      ...placePhoto(fix, subject),
      takenAt: new Date().toISOString(),
    };
    await storePhoto(db, store, photo, JPEG);
    return (await photosOf(record))[0];
  }
  return { db, store, shoot, photosOf, records: { project, plot, tree, locatedTree, point } };
}

test.each([
  ['tree', FIX, { lat: 9, lon: 9, positionFrom: 'gps' }],
  ['tree', null, { lat: 1, lon: 2, positionFrom: 'plot' }],
  ['plot', null, { lat: 1, lon: 2, positionFrom: 'plot' }],
  ['plot', { ...FIX, accuracyM: 2000 }, { lat: 1, lon: 2, positionFrom: 'plot' }],
  ['locatedTree', null, { lat: 3, lon: 4, positionFrom: 'tree' }],
  ['point', null, { lat: 5, lon: 6, positionFrom: 'point' }],
  ['project', null, { lat: null, lon: null, positionFrom: null }],
])('a photo of a %s with the fix %j is placed at %j', async (owner, fix, place) => {
  const { shoot, records } = await forest();
  const photo = await shoot(records[owner], fix);
  expect(photo).toMatchObject(place);
  expect(photo.localPath).toMatch(/^[\da-f-]{36}\.jpg$/);
});

test('a borrowed position follows a correction, and a fix of its own does not', async () => {
  const { db, shoot, photosOf, records } = await forest();
  const { plot, tree, locatedTree, point } = records;
  await shoot(plot, FIX);
  for (const record of [tree, locatedTree, point]) await shoot(record);
  await updatePlot(db, plot, { lat: -1, lon: -2 });
  await updateTree(db, locatedTree, { lat: -3, lon: -4 });
  await saveFieldPoint(db, { ...point, lat: -5 });
  const latitudes = async () =>
    (await Promise.all([plot, tree, locatedTree, point].map(photosOf))).map(([{ lat }]) => lat);
  expect(await latitudes()).toEqual([9, -1, -3, -5]);

  await updatePlot(db, plot, NO_POSITION);
  expect(await latitudes()).toEqual([9, null, -3, -5]);
  await updatePlot(db, plot, { lat: 7, lon: 8 });
  expect(await photosOf(tree)).toMatchObject([{ lat: 7, lon: 8, positionFrom: 'plot' }]);
});

test.each([
  ['tree', deleteTree, ['project', 'plot', 'locatedTree', 'point']],
  ['plot', deletePlot, ['project', 'point']],
  ['point', deleteFieldPoint, ['project', 'plot', 'tree', 'locatedTree']],
  ['project', (db, { id }) => deleteProject(db, id), []],
])('deleting a %s deletes its photos’ files and no others', async (owner, remove, kept) => {
  const { db, store, shoot, records } = await forest();
  const paths = {};
  for (const [name, record] of Object.entries(records))
    paths[name] = (await shoot(record)).localPath;
  await remove(db, records[owner]);
  const committed = jest.fn();
  db.onCommit(committed);
  await sweepPhotoFiles(db, store, { withStaged: true });
  expect([...store.files.keys()]).toEqual(kept.map((name) => paths[name]));
  expect(committed).not.toHaveBeenCalled();
});

test('a file that will not go is tried again, and the project is marked as edited', async () => {
  const { db, store, shoot, records } = await forest();
  const photo = await shoot(records.plot);
  await db.write((sql) => sql.raw("update projects set sync_state = 'backedUp'", []));
  await deletePhoto(db, { ...photo, projectId: records.project.id });
  expect((await db.read((sql) => readProject(sql, records.project.id))).syncState).toBe('dirty');
  await sweepPhotoFiles(db, { remove: () => Promise.reject(new Error('busy')) });
  await sweepPhotoFiles(db, store);
  expect(store.files.size).toBe(0);
});

test('files of an import survive sweeps while it runs, and go at the next start if it died', async () => {
  const { db, store } = await forest();
  const stage = new PhotoStage(db, store);
  await Promise.all(Array.from({ length: 20 }, () => stage.add(JPEG)));
  await sweepPhotoFiles(db, store);
  expect(store.files.size).toBe(20);
  await sweepPhotoFiles(db, store, { withStaged: true });
  expect(store.files.size).toBe(0);
});

test('a full disk leaves no photo, and a refused row leaves no file', async () => {
  const { db, store, shoot, photosOf, records } = await forest();
  jest.spyOn(store, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(shoot(records.plot)).rejects.toThrow('ENOSPC');
  expect(await photosOf(records.plot)).toEqual([]);

  const orphan = {
    projectId: records.project.id,
    ownerType: 'tree',
    ownerId: db.newId(),
    takenAt: '',
  };
  await expect(storePhoto(db, store, orphan, JPEG)).rejects.toThrow();
  await sweepPhotoFiles(db, store);
  expect(store.files.size).toBe(0);
});

test('a thumbnail is made once, and goes with its photo', async () => {
  const folder = memoryFolder();
  const { images } = fieldDoubles();
  jest.spyOn(images, 'jpeg');
  const files = createPhotoFiles(folder, images);
  await files.write('a.jpg', JPEG);
  const [first, second] = await Promise.all([1, 2].map(() => files.uri('a.jpg', 'thumbnail')));
  expect(second).toBe(first);
  expect(images.jpeg.mock.calls).toEqual([[await files.uri('a.jpg', 'full'), 256]]);
  await files.remove('a.jpg');
  expect(folder.files.size).toBe(0);
  expect(await files.uri('a.jpg', 'thumbnail')).toBeNull();
  expect(await files.inline('a.jpg', 800)).toBeNull();
});

test.each([
  [4032, 3024, 2048, 1536],
  [3000, 4000, 1536, 2048],
  [640, 480, 640, 480],
])('%i × %i px is stored at %i × %i', (width, height, ...stored) => {
  expect(Object.values(fitWithin({ width, height }, 2048))).toEqual(stored);
});
