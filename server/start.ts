import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApp } from './app';
import type { Context } from './context';
import { migrate } from './database';
import { deleteExpired } from './queries/expired';

const MINUTE_MS = 60_000;
/** How long requests under way get to finish when the server stops. */
const GRACE_MS = 20_000;

/** Migrates the database and listens. Resolves to a function that stops the server and its pool. */
export async function startServer(context: Context): Promise<() => Promise<void>> {
  const { settings, pool, log } = context;
  await migrate(pool, log);
  await deleteExpired(pool);

  // An upload from the forest may crawl, but it may not fall silent.
  const server = createServer({ requestTimeout: 120 * MINUTE_MS }, createApp(context));
  server.setTimeout(2 * MINUTE_MS);
  server.listen({ port: settings.PORT, host: settings.HOST });
  await once(server, 'listening');
  log.info({ port: settings.PORT, url: settings.PUBLIC_URL }, 'Listening');

  const tidying = setInterval(() => {
    deleteExpired(pool).catch((err: unknown) => log.warn({ err }, 'Expired rows were not deleted'));
  }, 10 * MINUTE_MS);

  return async () => {
    clearInterval(tidying);
    const closingIdle = setInterval(() => server.closeIdleConnections(), 100);
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    await once(server.close(), 'close');
    clearInterval(closingIdle);
    clearTimeout(deadline);
    await pool.end();
    log.info('Stopped');
  };
}
