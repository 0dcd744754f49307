import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

/** One pale green pixel. */
const TILE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQI12M4//gIAAT7AneSwM0+AAAAAElFTkSuQmCC',
  'base64',
);

export interface TileServer {
  address: string;
  /** Every tile asked for, as "z/x/y". */
  requests: string[];
  stop: () => Promise<void>;
}

/** Serves map tiles on a free loopback port. `answer` may reply in its place, or pass. */
export async function startTileServer(
  answer: express.RequestHandler = (_request, _response, pass) => pass(),
): Promise<TileServer> {
  const requests: string[] = [];
  const server = express()
    .use((request, response, pass) => {
      requests.push(request.path.slice(1, -'.png'.length));
      response.set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' });
      pass();
    })
    .get('/:z/:x/:y.png', answer, (_request, response) => void response.type('png').send(TILE))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}.png`,
    requests,
    stop: () =>
      new Promise((done) => {
        server.close(() => done());
        server.closeAllConnections();
      }),
  };
}
