import { screen } from '@testing-library/react-native';

import { databaseWith, memorySqlite } from '../../dev/memorySqlite';
import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { press, renderApp } from '../support/renderApp';

test('a database from a newer version is left alone', async () => {
  const sqlite = await memorySqlite();
  await databaseWith([new ProjectBuilder().data], sqlite);
  await sqlite.runScript('pragma user_version = 999');
  const before = Buffer.from(sqlite.save());
  await renderApp('/', { sqlite });
  expect(await screen.findByText('Update Stemtally')).toBeOnTheScreen();
  expect(before.equals(sqlite.save())).toBe(true);
});

test('a failed migration changes nothing, and can be tried again', async () => {
  const sqlite = await memorySqlite();
  await sqlite.runScript('create table units (obstacle)');
  await renderApp('/', { sqlite });
  await screen.findByText('Your data could not be upgraded');
  expect(await sqlite.query('select name from sqlite_master', [])).toEqual([['units']]);

  await sqlite.runScript('drop table units');
  await press('Try again');
  expect(await screen.findByText('No inventories yet')).toBeOnTheScreen();
});

test('a full disk is named as the cause', async () => {
  const sqlite = await memorySqlite();
  await sqlite.runScript('pragma max_page_count = 3');
  await renderApp('/', { sqlite });
  expect(await screen.findByText(/storage is full.*Nothing was changed/)).toBeOnTheScreen();
});

test('a screen that crashes offers the way back', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const builder = new ProjectBuilder();
  const damaged = builder.species('Pinus radiata', { origins: {} });
  const tree = builder.tree(builder.plot(builder.unit()), { dbhCm: 30, speciesId: damaged.id });
  await renderApp(`/tree/${tree.id}`, { projects: [builder.data] });
  await screen.findByText('This screen stopped working');
  await press('Go to Projects');
  expect(await screen.findByText('Test A')).toBeOnTheScreen();
  quiet.mockRestore();
});
