import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { readPhotoPaths } from '@/db/bundles';
import { readProjectData } from '@/db/projectData';
import { updateProject } from '@/db/projects';
import { backUp } from '@/workflows/backup/backUp';
import { restore } from '@/workflows/backup/restore';

import { signedInDevice } from '../../dev/server/httpDevice';
import { nodeDevice } from '../../dev/server/nodeDevice';
import { serverForTests } from '../support/serverCalls';

const server = serverForTests({}, readFileSync('test/fixtures/server-1.0.0.sql', 'utf8'));

test('a server started on a dump from 1.0.0 returns its backups and takes the next', async () => {
  const { backupApi } = await signedInDevice(server, 'crew@stemtally.test');
  const [{ projectId, versions }] = (await backupApi.list()).projects;
  expect(versions).toMatchObject([
    { name: 'Talhão norte', treeCount: 12, photoCount: 1 },
    { name: 'Bloque norte', passedOver: true },
    { name: 'North block', passedOver: false },
  ]);

  const device = await nodeDevice(backupApi);
  await restore(device, versions[0], { mode: 'replace' });
  const { trees } = await device.db.read((sql) => readProjectData(sql, projectId));
  expect(trees.map(({ dbhCm }) => dbhCm)).toEqual([
    18.9, 14.6, 39, 27.8, 11.8, 40.5, 28.6, 32.1, 20.1, 23.3, 10.1, 17,
  ]);
  const [[, path]] = await device.db.read((sql) => readPhotoPaths(sql, projectId));
  const jpeg = await device.photoFiles.read(path);
  expect(createHash('sha256').update(jpeg).digest('hex')).toBe(
    'f855979d17ab6dd565a54a4b714bf59e7aae2f1e1083e18f889955983773d0ff',
  );

  await updateProject(device.db, projectId, { name: 'North block, second visit' });
  expect(await backUp(device)).toEqual({ sentProjects: 1, refused: [], failedPhotos: 0 });
  expect((await backupApi.list()).projects[0].versions).toHaveLength(4);
});
