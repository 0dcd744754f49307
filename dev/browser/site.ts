import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';

import express from 'express';

export interface Site {
  url: string;
  stop: () => Promise<void>;
}

/** Serves the production web build alone, on a free loopback port. */
export async function serveWebBuild(): Promise<Site> {
  const root = resolve('dist/web');
  const server = express()
    .use(express.static(root))
    .get('/{*route}', (_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () =>
      new Promise((done) => {
        server.close(() => done());
        server.closeAllConnections();
      }),
  };
}
