import { readTileAddress, tilesIn, tilesOfArea, tileUrl } from '@/core/geo/tiles';
import { createLocale } from '@/core/i18n/locale';
import { explainFailure } from '@/core/Refusal';
import { showTile } from '@/features/map/canvas/tilePicture';
import { saveTiles } from '@/features/map/saveTiles';
import { createTileCache } from '@/services/field/tileCache';

import { startTileServer } from '../../dev/tileServer';
import { memoryFolder } from '../support/doubles/field';

const english = createLocale('en', 'metric');
const AREA = tilesOfArea({ lat: 48, lon: 8, zoom: 17, width: 360, height: 440 }, 50);
const unreported = async () => {};

let server;
afterEach(() => server?.stop());

async function cacheOf(answer) {
  server = await startTileServer(answer);
  return createTileCache(memoryFolder());
}

describe('the tile address', () => {
  test.each([
    [' https://t.example/{z}/{x}/{y}.png?key=a ', 'https://t.example/3/1/2.png?key=a'],
    ['https://{s}.t.example/{Z}/{Y}/{X}{r}', 'https://a.t.example/3/2/1'],
    ['https://t.example/%7Bzoom%7D/%7bx%7d/{-y}', 'https://t.example/3/1/5'],
  ])('%s is filled in', (text, url) => {
    expect(tileUrl(readTileAddress(text, english).value, { z: 3, x: 1, y: 2 })).toBe(url);
  });

  test.each([
    ['t.example/{z}/{x}/{y}', /https/],
    ['http://t.example/{z}/{x}/{y}', /https/],
    ['https://t.example/3/1/2.png', /must hold/],
    ['https://t.example/{z}/{x}/{y}?key={apikey}', /Replace \{apikey\}/],
  ])('%s is refused', (text, message) => {
    expect(readTileAddress(text, english).error).toMatch(message);
  });
});

test('tiles are numbered as servers number them', () => {
  // x = (13.4 + 180) / 360 × 2¹⁰ = 550.1; y = (1 − asinh(tan 52.5°) / π) / 2 × 2¹⁰ = 335.9.
  const spot = { lat: 52.5, lon: 13.4, zoom: 18, width: 10, height: 10 };
  expect(tilesIn(spot, 10)).toEqual([{ z: 10, x: 550, y: 335 }]);
});

test('an area is saved in whole levels, up to the cap', () => {
  const world = { lat: 0, lon: 0, zoom: 1, width: 1280, height: 800 };
  expect(tilesOfArea(world, 2000)).toHaveLength(1 + 4 + 16 + 64 + 256 + 1024);
  expect(tilesOfArea({ ...world, zoom: 20 }, 2000).at(-1).z).toBe(19);
});

test('a save that is cancelled carries on later, fetching no tile twice', async () => {
  const cache = await cacheOf();
  const cancelAt12 = async (done) => done >= 12 && Promise.reject(new Error('cancelled'));
  await expect(saveTiles(cache, server.address, AREA, cancelAt12)).rejects.toThrow('cancelled');
  expect(server.requests).toHaveLength(12);
  expect(await saveTiles(cache, server.address, AREA, unreported)).toBe(AREA.length);
  expect(server.requests).toHaveLength(AREA.length);
  expect((await cache.usage()).files).toBe(AREA.length);
});

test.each([
  [(response) => response.send('<html>Sign in to the Wi-Fi</html>'), /not a PNG/],
  [(response) => response.send(Buffer.alloc(4_000_001, 'RIFF')), /not a PNG/],
  [(response) => response.sendStatus(403), /refused \(HTTP 403\)/],
  [(response) => response.sendStatus(404), /no tiles of this area/],
  [(response) => response.socket.destroy(), /could not be reached/],
])('bad answer %# is explained, and nothing is kept', async (reply, message) => {
  const cache = await cacheOf((_request, response) => void reply(response));
  const error = await saveTiles(cache, server.address, AREA, unreported).catch((thrown) => thrown);
  expect(explainFailure(error, english)).toMatch(message);
  expect((await cache.usage()).files).toBe(0);
});

test('no area is saved once the cache is over its limit', async () => {
  const cache = { ...(await cacheOf()), usage: async () => ({ files: 1, bytes: 1_000_000_001 }) };
  await expect(saveTiles(cache, server.address, AREA, unreported)).rejects.toThrow('tileCacheFull');
  expect(server.requests).toEqual([]);
});

test('a tile still on its way when the cache is cleared is not kept', async () => {
  const cache = await cacheOf((_request, _response, pass) => void cache.clear().then(pass));
  expect(await cache.load(AREA[0], server.address)).toBeNull();
  expect((await cache.usage()).files).toBe(0);
});

test('beyond the server’s deepest level a shallower tile is enlarged, online and off', async () => {
  const cache = await cacheOf(({ params }, response, pass) =>
    Number(params.z) > 14 ? void response.sendStatus(404) : pass(),
  );
  const show = jest.fn();
  await showTile(cache, server.address, { z: 16, x: 403, y: 801 }, show);
  await server.stop();
  await showTile(cache, server.address, { z: 15, x: 200, y: 401 }, show);
  await showTile(cache, server.address, { z: 15, x: 9000, y: 9000 }, show);
  const uri = 'memory:///14-100-200';
  expect(show.mock.calls).toEqual([
    [{ uri, frame: { left: '-300%', top: '-100%', width: '400%', height: '400%' } }],
    [{ uri, frame: { left: '0%', top: '-100%', width: '200%', height: '200%' } }],
  ]);
});
