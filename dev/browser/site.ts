import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';

import express from 'express';

import { browserRules } from '../../server/headers';
import { desktopFiles } from '../../server/staticFiles';

export interface Site {
  url: string;
  stop: () => Promise<void>;
}

/** Serves the production web build alone, with the server's own headers, on a free loopback port. */
export async function serveWebBuild(folder = 'dist/web'): Promise<Site> {
  const server = express()
    .use(browserRules([]), desktopFiles(resolve(folder)))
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
