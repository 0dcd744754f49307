/** The server's API as bare HTTP, with none of the app's client in between. */
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { encodeBundle } from '@/model/bundle';

import { authorize } from '../../dev/server/httpDevice';
import { startScratchServer } from '../../dev/server/scratchServer';

/** A server for the tests of one file. */
export function serverForTests(settings = {}, contents = undefined) {
  const server = {};
  beforeAll(async () => {
    const options = { settings: { CODES_PER_IP: '1000', ...settings }, contents };
    Object.assign(server, await startScratchServer(options));
  });
  afterAll(() => server.remove?.());
  return server;
}

export const newEmail = () => `${randomUUID()}@stemtally.test`;
export const packed = (bundle) => gzipSync(encodeBundle(bundle, []));

async function read(response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return { status: response.status, bytes, ...(isJson && JSON.parse(bytes.toString())) };
}

export const postOAuth = (server, path, fields) =>
  fetch(`${server.url}/oauth/${path}`, {
    method: 'POST',
    body: new URLSearchParams({ client_id: 'stemtally', ...fields }),
  }).then(read);

export const exchange = (server, { code, codeVerifier, redirectUri }) =>
  postOAuth(server, 'token', {
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });

export function caller({ url }, accessToken) {
  const headers = { Authorization: `Bearer ${accessToken}` };
  const call = (method, path, body) => fetch(url + path, { method, headers, body }).then(read);
  return {
    call,
    get: (path) => call('GET', path),
    async upload(bundle, lineage = {}, body = packed(bundle)) {
      const query = new URLSearchParams({ version: randomUUID(), ...lineage });
      const reply = await call('POST', `/backup/${bundle.project.id}?${query}`, body);
      return { ...reply, version: query.get('version') };
    },
  };
}

export async function signedIn(server, email = newEmail()) {
  const tokens = await exchange(server, await authorize(server, email));
  return { email, tokens, ...caller(server, tokens.access_token) };
}

/** Every row of every table but the list of migrations, as text. */
export async function allRows(server) {
  const tables = await server.sql(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'`,
  );
  const selects = tables.map(
    ({ tablename: name }) => `select '${name}' || t::text r from ${name} t`,
  );
  return (await server.sql(selects.join(' union all '))).map(({ r }) => r).sort();
}
