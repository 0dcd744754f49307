import { once } from 'node:events';
import { createServer } from 'node:http';

import { createLocale } from '@/core/i18n/locale';
import { readServerAddress } from '@/features/backup/readServerAddress';
import { send } from '@/services/backup/http';

import { memoryVault, signedInDevice } from '../../dev/server/httpDevice';
import { newEmail, serverForTests } from '../support/serverCalls';

const server = serverForTests();

async function device() {
  const vault = memoryVault();
  const services = await signedInDevice(server, newEmail(), vault);
  const session = async () => JSON.parse(await vault.read()).session;
  const { id } = await services.accounts.current();
  return {
    ...services,
    session,
    sessionsOnServer: () => server.sql('select from sessions where account_id = $1', [id]),
    alter: async (changes) =>
      vault.write(JSON.stringify({ ended: [], session: { ...(await session()), ...changes } })),
  };
}

async function withImpostor(answer, work) {
  const impostor = createServer(answer).listen(0, '127.0.0.1');
  await once(impostor, 'listening');
  await work(`http://127.0.0.1:${impostor.address().port}`, impostor).finally(() =>
    impostor.close().closeAllConnections(),
  );
}

test('calls that meet 401 together renew the tokens once, and go through', async () => {
  const { backupApi, session, alter } = await device();
  const before = await session();
  await alter({ access_token: 'stale' });
  const lists = await Promise.all([backupApi.list(), backupApi.list(), backupApi.list()]);
  expect(lists.map(({ projects }) => projects)).toEqual([[], [], []]);
  expect((await session()).refresh_token).not.toBe(before.refresh_token);
  expect(await server.sql('select from refresh_tokens')).toHaveLength(2);
});

test('a session that the server has ended signs the device out', async () => {
  const { backupApi, accounts } = await device();
  await server.sql('delete from sessions');
  await expect(backupApi.list()).rejects.toMatchObject({ code: 'signedOut' });
  expect(await accounts.current()).toBeNull();
});

test('an unreachable server signs nobody out, and hears of a sign-out once it is back', async () => {
  const { backupApi, accounts, sessionsOnServer } = await device();
  await server.process.stop();
  await expect(backupApi.list()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await accounts.current()).not.toBeNull();
  await accounts.signOut();
  expect(await accounts.current()).toBeNull();

  await server.process.start();
  expect(await sessionsOnServer()).toHaveLength(1);
  await accounts.sendSignOuts();
  expect(await sessionsOnServer()).toHaveLength(0);
});

test.each([
  [200, 'unreachable'],
  [401, 'unreachable'],
  [502, 'unreachable'],
  [413, 'tooLarge'],
])('a proxy’s page with status %d counts as %s, never as an upload', async (status, code) => {
  const { backupApi, accounts, alter } = await device();
  const page = (_request, response) => response.writeHead(status).end('<html>Welcome</html>');
  await withImpostor(page, async (serverUrl) => {
    await alter({ serverUrl });
    await expect(backupApi.putPhoto('1', new Uint8Array(3))).rejects.toMatchObject({ code });
    expect(await accounts.isServer(serverUrl)).toBe(false);
  });
  expect(await accounts.current()).not.toBeNull();
  expect(await accounts.isServer(server.url)).toBe(true);
});

test('a silent server is given 30 s, and 20 s more for each 100 kB', async () => {
  await withImpostor(
    () => {},
    async (url, impostor) => {
      const timers = jest.spyOn(globalThis, 'setTimeout');
      const sending = send(url, { method: 'PUT', body: new Uint8Array(100_000) });
      const [[giveUp, wait]] = timers.mock.calls;
      timers.mockRestore();
      expect(wait).toBe(50_000);
      await once(impostor, 'request');
      giveUp();
      await expect(sending).rejects.toMatchObject({ code: 'unreachable' });
    },
  );
});

test.each([
  ['backup.example.org', { value: 'https://backup.example.org' }],
  [' HTTPS://Backup.Example.org/settings ', { value: 'https://backup.example.org' }],
  ['backup.example.org:8443/', { value: 'https://backup.example.org:8443' }],
  ['localhost:8787', { value: 'http://localhost:8787' }],
  ['http://127.0.0.1:8787', { value: 'http://127.0.0.1:8787' }],
  ['http://backup.example.org', { error: expect.stringContaining('https://') }],
  ['http://localhost.example.org', { error: expect.stringContaining('https://') }],
  ['cruiser@example.org', { error: expect.stringContaining('address like') }],
  ['my server', { error: expect.stringContaining('address like') }],
  ['', { error: expect.stringContaining('address like') }],
])('the server address %j reads as %j', (typed, reading) => {
  expect(readServerAddress(typed, createLocale('en', 'metric'))).toEqual(reading);
});
