import { gunzipSync } from 'node:zlib';

import fc from 'fast-check';

import { forgetBackups, listBackupStates } from '@/db/backupState';
import { readPhotoPaths } from '@/db/bundles';
import { readProjectData } from '@/db/projectData';
import { updateProject } from '@/db/projects';
import { BackupError } from '@/services/backup/BackupError';
import { backUp } from '@/workflows/backup/backUp';
import { restore } from '@/workflows/backup/restore';

import { noisePicture, photographed } from '../../dev/samples/photographed';
import { nodeDevice } from '../../dev/server/nodeDevice';
import { memoryBackupApi } from '../support/doubles/backup';
import { holds } from '../support/properties';

const COMPLETE = { refused: [], failedPhotos: 0 };
const REPLACE = { mode: 'replace' };

async function cruiser(photoCount = 3) {
  const api = memoryBackupApi();
  const jpegs = Array.from({ length: photoCount }, () => noisePicture());
  const project = photographed('A', 20, jpegs);
  const { id } = project.bundle.project;
  const device = await nodeDevice(api, [project]);
  return {
    api,
    device,
    id,
    pictures: project.pictures,
    versions: () => api.projects.get(id).map(({ version }) => version),
    rename: (name, on = device) => updateProject(on.db, id, { name }),
  };
}

const statesOf = ({ db }) =>
  db.read(async (sql) => {
    const projects = await sql.raw('select sync_state from projects order by rowid', []);
    const photos = await sql.raw('select upload_state from photos order by taken_at', []);
    return [...projects, ...photos].join(' ');
  });

async function picturesOn({ db, photoFiles }, projectId) {
  const paths = await db.read((sql) => readPhotoPaths(sql, projectId));
  return new Map(
    await Promise.all([...paths].map(async ([id, at]) => [id, await photoFiles.read(at)])),
  );
}

const lostReply = (call) => (name) => {
  if (name === call) throw new BackupError('unreachable');
};

test('a backup restores identically on another device, and neither has more to send', async () => {
  const { api, device, id, pictures, versions } = await cruiser();
  expect(await backUp(device)).toMatchObject(COMPLETE);
  const desktop = await nodeDevice(api);
  await restore(desktop, versions()[0], REPLACE);

  const contents = ({ db }) => db.read((sql) => readProjectData(sql, id));
  expect(await contents(desktop)).toEqual(await contents(device));
  expect(await picturesOn(desktop, id)).toEqual(pictures);
  api.calls = [];
  for (const one of [device, desktop]) {
    expect(await statesOf(one)).toBe('backedUp uploaded uploaded uploaded');
    await backUp(one);
  }
  expect(api.calls).toEqual(['list', 'list']);
});

test('an edit made during a slow upload leaves the project dirty', async () => {
  const { api, device, rename, versions } = await cruiser(0);
  api.delayMs = 20;
  api.before = (name) => name === 'putBundle' && rename('Edited');
  await backUp(device);
  expect(await statesOf(device)).toBe('dirty');

  api.before = undefined;
  expect(await backUp(device)).toMatchObject(COMPLETE);
  expect(versions().map(({ name }) => name)).toEqual(['Edited', 'A']);
});

test('an interrupted backup leaves photos pending, then sends only those', async () => {
  const { api, device } = await cruiser();
  api.after = (name) => (api.offline = name === 'putPhoto');
  await expect(backUp(device)).rejects.toMatchObject({ code: 'unreachable' });
  expect(await statesOf(device)).toBe('backedUp uploaded pending pending');

  Object.assign(api, { offline: false, after: undefined, calls: [] });
  await backUp(device);
  expect(api.calls).toEqual(['list', 'putPhoto', 'putPhoto']);
});

test.each([
  ['unreachable', 4],
  ['fault', 4],
  ['signedOut', 1],
  ['newerFormat', 1],
  ['quota', 1],
])('an upload that meets %s is tried %d times, and changes nothing', async (code, times) => {
  const { api, device } = await cruiser(1);
  api.refusals.putBundle = code;
  api.before = jest.fn();
  const error = await backUp(device).then(
    ({ refused }) => refused[0].error,
    (thrown) => thrown,
  );
  expect(error.code).toBe(code);
  expect(api.before.mock.calls.filter(([name]) => name === 'putBundle')).toHaveLength(times);
  expect(await statesOf(device)).toBe('local pending');
});

test('a refused photo is failed, holds up no other, and goes with the next backup', async () => {
  const { api, device, pictures } = await cruiser();
  const [first] = pictures.keys();
  api.before = (_name, id) => (api.refusals.putPhoto = id === first && 'invalid');
  expect(await backUp(device)).toEqual({ sentProjects: 1, refused: [], failedPhotos: 1 });
  expect(await statesOf(device)).toBe('backedUp failed uploaded uploaded');

  api.before = undefined;
  expect(await backUp(device)).toMatchObject(COMPLETE);
  expect(api.photos).toEqual(pictures);
});

test('a lost reply is no conflict, even after more edits', async () => {
  const { api, device, rename, versions } = await cruiser(0);
  api.after = lostReply('putBundle');
  await expect(backUp(device)).rejects.toThrow();
  await rename('B');
  api.after = undefined;
  expect(await backUp(device)).toMatchObject(COMPLETE);
  expect(versions()).toMatchObject([{ name: 'B' }, { name: 'A', passedOver: false }]);
});

test('a conflict holds up one project only, until the user backs up on top', async () => {
  const { api, device, rename, versions } = await cruiser(0);
  await backUp(device);
  const desktop = await nodeDevice(api);
  await restore(desktop, versions()[0], REPLACE);
  await rename('Lead’s', desktop);
  await backUp(desktop);
  await rename('Cruiser’s');

  const [{ error }] = (await backUp(device)).refused;
  expect(error).toMatchObject({ code: 'conflict', latest: { name: 'Lead’s' } });
  await restore(device, error.latest, { mode: 'copy', name: 'Copy' });
  expect(await statesOf(device)).toBe('dirty local');
  expect((await backUp(device)).refused).toHaveLength(1);
  expect(await statesOf(device)).toBe('dirty backedUp');

  expect(await backUp(device, { over: error.latest })).toMatchObject(COMPLETE);
  expect(versions()).toMatchObject([{ name: 'Cruiser’s' }, { passedOver: true }, { name: 'A' }]);
});

test('a photo that never arrived does not block a restore, and its local copy is kept', async () => {
  const { api, device, id, pictures, versions } = await cruiser(2);
  await backUp(device);
  api.photos.delete([...pictures.keys()][0]);

  const desktop = await nodeDevice(api);
  expect((await restore(desktop, versions()[0], REPLACE)).missingPhotos).toBe(1);
  expect(await backUp(desktop)).toMatchObject(COMPLETE);

  expect((await restore(device, versions()[0], REPLACE)).missingPhotos).toBe(0);
  expect(await picturesOn(device, id)).toEqual(pictures);
  expect(await statesOf(device)).toBe('backedUp pending uploaded');
  await backUp(device);
  expect(api.photos).toEqual(pictures);
});

test('a restore that loses its connection leaves the project as it was', async () => {
  const { api, device, rename, versions } = await cruiser();
  await backUp(device);
  await rename('Today’s work');
  api.after = (name) => (api.offline = name === 'getPhoto');
  await expect(restore(device, versions()[0], REPLACE)).rejects.toThrow();
  expect(await device.db.read(listBackupStates)).toMatchObject([
    { name: 'Today’s work', syncState: 'dirty' },
  ]);
});

test('after a change of account, or if the server lost them, everything is sent again', async () => {
  const { api, device, pictures } = await cruiser(1);
  await backUp(device);
  await api.deleteAccount();
  await backUp(device);
  expect([api.projects.size, api.photos]).toEqual([1, pictures]);

  await device.db.write(forgetBackups);
  expect(await statesOf(device)).toBe('local pending');
  const backupApi = memoryBackupApi();
  expect(await backUp({ ...device, backupApi })).toMatchObject(COMPLETE);
  expect(backupApi.calls).toEqual(['list', 'putBundle', 'putPhoto']);
});

test('a version that the server lost is offered again, though another has come since', async () => {
  const { api, device, id, rename, versions } = await cruiser(0);
  await backUp(device);
  await rename('Not in the dump');
  await backUp(device);
  api.projects.get(id).shift();

  const desktop = await nodeDevice(api);
  await restore(desktop, versions()[0], REPLACE);
  await rename('Later', desktop);
  await backUp(desktop);
  expect((await backUp(device)).refused).toMatchObject([{ error: { latest: { name: 'Later' } } }]);
  expect(await statesOf(device)).toBe('dirty');
});

test('whatever two devices do, each version includes the one before or has passed it over', async () => {
  const action = fc.constantFrom('edit', 'edit', 'backUp', 'loseReply', 'onTop', 'restore');
  const steps = fc.array(fc.tuple(fc.nat(1), action, fc.nat(2)), { minLength: 15, maxLength: 30 });
  const property = fc.asyncProperty(steps, async (plan) => {
    const { api, device, id, rename, versions } = await cruiser(0);
    await backUp(device);
    const devices = [device, await nodeDevice(api)];
    await restore(devices[1], versions()[0], REPLACE);

    // Each edit lengthens the name, so a name begins with those of all the work that it includes.
    for (const [step, [which, act, age]] of plan.entries()) {
      const one = devices[which];
      const [{ name }] = await one.db.read(listBackupStates);
      api.after = act === 'loseReply' ? lostReply('putBundle') : undefined;
      if (act === 'edit') await rename(`${name}${step}.`, one);
      else if (act === 'restore') await restore(one, versions()[age] ?? versions()[0], REPLACE);
      else if (act === 'loseReply') await backUp(one).catch(() => null);
      else await backUp(one, { over: act === 'onTop' ? versions()[0] : undefined });
    }

    for (const [index, older] of versions().slice(1).entries()) {
      expect(older.passedOver || versions()[index].name.startsWith(older.name)).toBe(true);
    }
    const held = api.projects
      .get(id)
      .map(({ bytes }) => JSON.parse(gunzipSync(bytes)).project.name);
    for (const { db } of devices) {
      const [{ name, syncState }] = await db.read(listBackupStates);
      expect(syncState === 'dirty' || held.includes(name)).toBe(true);
    }
  });
  await holds(property, 25);
});
