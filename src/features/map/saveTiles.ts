import type { Tile } from '@/core/geo/tiles';
import { Refusal } from '@/core/Refusal';
import type { TileCache } from '@/services/field/types';

export const MOST_TILES_AT_ONCE = 2000;
export const BYTES_PER_MB = 1_000_000;
/** Maps must never crowd the inventory out of the device. */
const MOST_CACHED_MB = 1000;
const PARALLEL_DOWNLOADS = 4;

/**
 * Downloads those of the tiles that are not cached, and resolves to how many the device now has.
 * It stops at the first failure; run again, it carries on from there.
 */
export async function saveTiles(
  cache: TileCache,
  address: string,
  tiles: readonly Tile[],
  report: (done: number) => Promise<void>,
): Promise<number> {
  if ((await cache.usage()).bytes > MOST_CACHED_MB * BYTES_PER_MB) {
    throw new Refusal('tileCacheFull', ({ t, format }) =>
      t.map.trouble.full(format.number(MOST_CACHED_MB)),
    );
  }
  let saved = 0;
  for (let done = 0; done < tiles.length; done += PARALLEL_DOWNLOADS) {
    await report(done);
    const batch = tiles.slice(done, done + PARALLEL_DOWNLOADS);
    const found = await Promise.all(batch.map((tile) => cache.load(tile, address)));
    saved += found.filter((uri) => uri !== null).length;
  }
  if (saved === 0) throw new Refusal('noTiles', ({ t }) => t.map.trouble.noTiles);
  return saved;
}
