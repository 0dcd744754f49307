import { JwtService } from '@jmondi/oauth2-server';

import { authorize } from '../../dev/server/httpDevice';
import {
  allRows,
  caller,
  exchange,
  newEmail,
  postOAuth,
  serverForTests,
  signedIn,
} from '../support/serverCalls';

const TOKEN_SECRET = 'the secret of the server in this test';
const server = serverForTests({ TOKEN_SECRET });

const refresh = ({ refresh_token }) =>
  postOAuth(server, 'token', { grant_type: 'refresh_token', refresh_token });
const statusWith = async ({ access_token }) =>
  (await caller(server, access_token).get('/backups')).status;

test('an authorization code needs its verifier and its redirect address', async () => {
  const grant = await authorize(server, newEmail());
  expect((await exchange(server, { ...grant, codeVerifier: 'x'.repeat(64) })).status).toBe(400);
  expect((await exchange(server, { ...grant, codeVerifier: '' })).status).toBe(400);
  const redirectUri = `${server.url}/signed-in`;
  expect((await exchange(server, { ...grant, redirectUri })).status).toBe(400);
  expect((await exchange(server, { ...grant, code: 'made.up' })).status).toBe(400);
  expect(await statusWith(await exchange(server, grant))).toBe(200);
});

test('an authorization code works once, and a second use ends its session', async () => {
  const grant = await authorize(server, newEmail());
  const replies = await Promise.all([exchange(server, grant), exchange(server, grant)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect(await statusWith(replies.find(({ status }) => status === 200))).toBe(401);
});

test('an authorization code expires', async () => {
  const grant = await authorize(server, newEmail());
  await server.sql(`update authorization_codes set expires_at = expires_at - interval '302 s'`);
  expect((await exchange(server, grant)).status).toBe(400);
});

test.each(['client_credentials', 'password', ''])('there is no grant %j', async (grant_type) => {
  const reply = await postOAuth(server, 'token', { grant_type });
  expect([400, 401]).toContain(reply.status);
  expect(reply.access_token).toBeUndefined();
});

test('an access token lasts 15 minutes, and must be ours', async () => {
  const { tokens } = await signedIn(server);
  const claims = await new JwtService(TOKEN_SECRET).verify(tokens.access_token);
  expect((claims.exp - claims.iat) / 60).toBeCloseTo(15, 0);
  const signed = async (secret, changes) => ({
    access_token: await new JwtService(secret).sign({ ...claims, ...changes }),
  });
  expect(await statusWith(await signed(TOKEN_SECRET, {}))).toBe(200);
  expect(await statusWith(await signed(TOKEN_SECRET, { exp: claims.iat - 5 }))).toBe(401);
  expect(await statusWith(await signed('another secret', {}))).toBe(401);
  expect(await statusWith({ access_token: tokens.refresh_token })).toBe(401);
});

test('refresh tokens rotate, survive lost replies, and end the session if an old one returns', async () => {
  const { tokens: first } = await signedIn(server);
  const lost = await refresh(first);
  const second = await refresh(first);
  await refresh(first);
  expect(new Set([first, lost, second].map((one) => one.refresh_token)).size).toBe(3);

  const third = await refresh(second);
  expect(await statusWith(third)).toBe(200);
  expect((await refresh(first)).error).toBe('invalid_grant');
  expect(await statusWith(third)).toBe(401);
  expect((await refresh(third)).status).toBe(400);
});

test('a session lasts 180 days from its last refresh', async () => {
  const { tokens } = await signedIn(server);
  const wait = (days) =>
    server.sql('update sessions set expires_at = expires_at - make_interval(days => $1)', [days]);
  await wait(179);
  const second = await refresh(tokens);
  await wait(179);
  const third = await refresh(second);
  expect(await statusWith(third)).toBe(200);
  await wait(181);
  expect((await refresh(third)).status).toBe(400);
});

test('signing out revokes that device’s tokens, and no other’s', async () => {
  const phone = await signedIn(server);
  const desktop = await signedIn(server, phone.email);
  await postOAuth(server, 'revoke', { token: phone.tokens.refresh_token });
  expect(await statusWith(phone.tokens)).toBe(401);
  expect((await refresh(phone.tokens)).status).toBe(400);
  expect(await statusWith(desktop.tokens)).toBe(200);
});

test('the log is JSON, and neither it nor the database holds a code or token', async () => {
  const email = newEmail();
  const grant = await authorize(server, email);
  await fetch(`${server.url}/signed-in?code=${grant.code}`);
  const tokens = await refresh(await exchange(server, grant));
  await statusWith(tokens);
  const rows = (await allRows(server)).join();
  await server.process.stop('SIGTERM');

  const { log } = server.process;
  const lines = log.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line).req?.path)).toContain('/signed-in');
  expect(log).not.toContain(email);
  const { access_token, refresh_token } = tokens;
  const secrets = [server.inbox.codeFor(email), grant.code, access_token, refresh_token];
  expect(secrets.filter((secret) => (log + rows).includes(secret))).toEqual([]);
});
