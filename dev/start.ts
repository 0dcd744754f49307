/** `npm run dev`: the backup server with a mailer that prints, and Expo for the app. */
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import getPort from 'get-port';

import { OAUTH } from '@/model/api';

import { startExpo } from '../scripts/build/expo';
import { createPool } from '../server/database';
import { createLog } from '../server/log';
import { randomSecret } from '../server/secrets';
import { readSettings } from '../server/settings';
import { startServer } from '../server/start';
import { createDatabaseIfMissing, databaseUrl } from './server/postgres';
import { printingMailer } from './server/printingMailer';

const DATABASE = 'stemtally_dev';

/** This computer, as a phone on the same network reaches it. */
const networkAddress = (): string =>
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ??
  'localhost';

async function startBackupServer(port: number, apps: string[]): Promise<() => Promise<void>> {
  await createDatabaseIfMissing(DATABASE);
  const settings = readSettings({
    DATABASE_URL: databaseUrl(DATABASE),
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    TOKEN_SECRET: randomSecret(),
    EXTRA_REDIRECT_URIS: apps.map((app) => `${app}/${OAUTH.returnRoute}`).join(),
  });
  const log = createLog('warn');
  const pool = createPool(settings.DATABASE_URL, log);
  return startServer({ settings, pool, log, mailer: printingMailer });
}

async function main(): Promise<void> {
  const host = networkAddress();
  const appPort = await getPort({ port: getPort.makeRange(8081, 8099) });
  const serverPort = await getPort({ port: getPort.makeRange(8787, 8799) });
  const inBrowser = `http://localhost:${appPort}`;
  const onPhone = `exp://${host}:${appPort}`;

  const apps = [inBrowser, `http://127.0.0.1:${appPort}`, `${onPhone}/--`];
  const server = await startBackupServer(serverPort, apps).then(
    (stop) => ({ stop, news: `http://localhost:${serverPort}. Sign-in codes are printed here.` }),
    ({ message }: Error) => ({ stop: null, news: `off; all but backup works. ${message}` }),
  );
  console.log(`
Stemtally
  In a browser:   ${inBrowser}
  On a phone:     ${onPhone} in Expo Go, on the same network
  Backup server:  ${server.news}
`);

  const expo = startExpo(['start', '--port', String(appPort)], {
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_PUBLIC_SERVER_URL: `http://${host}:${serverPort}`,
    EXPO_PUBLIC_DESKTOP_SERVER_URL: `http://localhost:${serverPort}`,
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [code] = (await once(expo, 'exit')) as [number | null];
  await server.stop?.();
  process.exit(code ?? 0);
}

void main();
