import { randomUUID } from 'node:crypto';

import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import RootLayout from '../../app/_layout';
import { databaseWith, memorySqlite } from '../../dev/memorySqlite';
import { backupDoubles } from './doubles/backup';
import { documentDoubles } from './doubles/documents';
import { fieldDoubles } from './doubles/field';
import { transferDoubles } from './doubles/transfer';

configure({ asyncUtilTimeout: 20_000 });

/** Runs the whole app, as on a phone, on real SQLite. `services` replaces some of the doubles. */
export async function renderApp(url, { projects = [], services: own = {}, sqlite: given } = {}) {
  const sqlite = given ?? (await memorySqlite());
  const db = given ? null : await databaseWith(projects, sqlite);
  const services = {
    openSqlite: async () => sqlite,
    newId: randomUUID,
    haptics: { key: jest.fn(), accepted: jest.fn(), refused: jest.fn() },
    ...backupDoubles(),
    ...documentDoubles(),
    ...fieldDoubles(),
    ...transferDoubles(),
    ...own,
  };
  const overrides = { _layout: () => <RootLayout services={services} /> };
  renderRouter({ appDir: 'app', overrides }, { initialUrl: url });
  await act(async () => {});
  return { db, sqlite, services };
}

export const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

/** Types into a field and leaves it. */
export async function fill(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}
