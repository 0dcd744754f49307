import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import { SERVER_PATHS } from '@/model/api';

import { photographed } from '../../dev/samples/photographed';
import { ServerProcess } from '../../dev/server/ServerProcess';
import { packed, serverForTests, signedIn } from '../support/serverCalls';

const WEB_ROOT = mkdtempSync(join(tmpdir(), 'stemtally-web-'));
const SCRIPT = `entry-${'0f'.repeat(16)}.js`;
for (const name of ['index.html', 'sw.js', SCRIPT]) writeFileSync(join(WEB_ROOT, name), name);
afterAll(() => rmSync(WEB_ROOT, { recursive: true }));

const server = serverForTests({ WEB_ROOT });
const OTHER_CONNECTIONS = `from pg_stat_activity
  where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`;

/** An account with one backup, and half of a second one on its way. */
async function midUpload() {
  const user = await signedIn(server);
  const { bundle } = photographed('A', 500);
  const { version } = await user.upload(bundle);
  const path = `/backup/${bundle.project.id}`;
  const next = packed({ ...bundle, trees: bundle.trees.slice(1) });
  const upload = request(`${server.url}${path}?version=${randomUUID()}&base=${version}`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${user.tokens.access_token}`,
      'Content-Length': next.length,
      Expect: '100-continue',
    },
  });
  const outcome = once(upload, 'response').then(
    ([response]) => response.resume().statusCode,
    () => 'cut off',
  );
  await once(upload, 'continue');
  await new Promise((sent) => upload.write(next.subarray(0, 5000), sent));
  return {
    outcome,
    earlier: packed(bundle),
    next,
    finish: () => upload.end(next.subarray(5000)),
    latest: async () => (await user.get(path)).bytes,
  };
}

test('killing the server while a bundle arrives leaves the earlier backup whole', async () => {
  const { outcome, earlier, latest } = await midUpload();
  await server.process.stop('SIGKILL');
  await server.process.start();
  expect(await outcome).toBe('cut off');
  expect(await latest()).toEqual(earlier);
});

test('so does killing it between storing the bundle and committing', async () => {
  const { outcome, earlier, finish, latest } = await midUpload();
  // Pruning photos comes after the insert, and waits for this lock.
  const blocker = new Client(server.databaseUrl);
  await blocker.connect();
  await blocker.query('begin; lock photos in share mode');
  finish();
  const waiting = () => server.sql(`select ${OTHER_CONNECTIONS} and wait_event_type = 'Lock'`);
  for (let i = 0; i < 400 && (await waiting()).length === 0; i++) await sleep(50);
  expect(await waiting()).toHaveLength(1);

  await server.process.stop('SIGKILL');
  await blocker.end();
  await server.process.start();
  expect(await outcome).toBe('cut off');
  expect(await latest()).toEqual(earlier);
});

test('asked to stop, it finishes the upload under way and exits cleanly', async () => {
  const { outcome, next, finish, latest } = await midUpload();
  const exit = server.process.stop('SIGTERM');
  await sleep(300);
  finish();
  expect([await outcome, await exit]).toEqual([200, 0]);
  await server.process.start();
  expect(await latest()).toEqual(next);
});

test('it outlives the loss of its database connections', async () => {
  await fetch(`${server.url}/health`);
  await server.sql(`select pg_terminate_backend(pid, 5000) ${OTHER_CONNECTIONS}`);
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ service: 'stemtally' });
});

test('it names every wrong setting at start, and shows no value', async () => {
  const wrong = new ServerProcess({
    DATABASE_URL: 'mysql://user:hunter2@127.0.0.1/stemtally',
    PUBLIC_URL: `${server.url}/stemtally`,
    TOKEN_SECRET: 'hunter2',
    SMTP_URL: '',
    QUOTA_MB: '5 GB',
  });
  await expect(wrong.start()).rejects.toThrow(
    /DATABASE_URL must.*PUBLIC_URL must.*TOKEN_SECRET must.*QUOTA_MB must.*SMTP_URL is missing/,
  );
  expect(wrong.log).not.toContain('hunter2');
});

test.each([
  ['/', 'index.html', /no-cache/],
  [`/project/${randomUUID()}`, 'index.html', /max-age=0/],
  ['/backup-server', 'index.html', /max-age=0/],
  ['/sw.js', 'sw.js', /no-cache/],
  [`/${SCRIPT}`, SCRIPT, /immutable/],
  ['/gone.js', 'notFound', /no-store/],
  ['/oauth/elsewhere', 'notFound', /no-store/],
])('%s is answered with %s', async (path, body, caching) => {
  const reply = await fetch(server.url + path);
  expect(await reply.text()).toContain(body);
  expect(reply.headers.get('Cache-Control')).toMatch(caching);
});

test('only the pages that may sign in may call the API from a browser', async () => {
  const allowed = async (Origin) =>
    (await fetch(`${server.url}/health`, { headers: { Origin } })).headers.get(
      'Access-Control-Allow-Origin',
    );
  expect(await allowed(server.url)).toBe(server.url);
  expect(await allowed('https://elsewhere.test')).toBeNull();
  expect(await allowed('null')).toBeNull();
});

test('no screen of the app has a path that the server takes', () => {
  const screens = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|\.tsx$/g, '')}`);
  expect(screens).toContain('/restore');
  expect(screens.filter((path) => SERVER_PATHS.test(path))).toEqual([]);
});
