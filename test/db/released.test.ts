import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { readBundle } from '@/db/bundles';
import { listOwnSpecies } from '@/db/ownSpecies';
import { listProducts } from '@/db/products';
import { listProjects } from '@/db/projects';
import { addTree } from '@/db/trees';

import { databaseWith, memorySqlite } from '../../dev/memorySqlite';
import { newDevice } from '../projectFile/support';

const fixture = (name) => readFileSync(join(__dirname, '../fixtures', name));
const schemaOf = (sqlite) => sqlite.query('select sql from sqlite_master order by name', []);

test('a database written by release 1.0.0 opens whole, and takes more trees', async () => {
  const sqlite = await memorySqlite(gunzipSync(fixture('device-1.0.0.sqlite.gz')));
  const db = await databaseWith([], sqlite);
  // It holds the same project as that release's project file, whose test spells out the values.
  const fresh = await newDevice();
  const { projectId } = await fresh.importFile(fixture('project-1.0.0.stemtally'));
  const bundle = await db.read((sql) => readBundle(sql, projectId));

  expect(await schemaOf(sqlite)).toEqual(await schemaOf(fresh.sqlite));
  expect(bundle).toEqual(await fresh.read(projectId));
  expect(await db.read(listOwnSpecies)).toEqual(await fresh.db.read(listOwnSpecies));
  expect(await db.read(listProducts)).toMatchObject([{ name: 'Sawlog' }, { name: 'Pulpwood' }]);
  await addTree(db, { ...bundle.trees[0], id: db.newId(), number: 4 });
  expect(await db.read(listProjects)).toMatchObject([{ name: 'Talhão São João', treeCount: 3 }]);
});
