import { tileUrl, type Tile } from '@/core/geo/tiles';
import { Refusal } from '@/core/Refusal';

import { readBody } from '../readBody';
import type { Folder, TileCache } from './types';

const TIMEOUT_MS = 20_000;
const LARGEST_TILE_BYTES = 4_000_000;
const NO_SUCH_TILE = [204, 400, 404];
/** How PNG, JPEG and WebP begin. A hotel's sign-in page must never be kept as a tile. */
const PICTURE_STARTS = ['\x89PNG', '\xff\xd8\xff', 'RIFF'];

const fileOf = ({ z, x, y }: Tile): string => `${z}-${x}-${y}`;

function unreachable(): never {
  throw new Refusal('tilesUnreachable', ({ t }) => t.map.trouble.unreachable);
}

function notATile(): never {
  throw new Refusal('notATile', ({ t }) => t.map.trouble.notATile);
}

async function download(url: string): Promise<Uint8Array | null> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const { signal } = request;
    const response = await fetch(url, { signal, credentials: 'omit' }).catch(unreachable);
    const { ok, status, headers } = response;
    if (NO_SUCH_TILE.includes(status)) return null;
    if (!ok) throw new Refusal('tilesRefused', ({ t }) => t.map.trouble.refused(status));
    if (Number(headers.get('content-length')) > LARGEST_TILE_BYTES) notATile();
    const bytes = await readBody(response).catch(unreachable);
    const start = String.fromCharCode(...bytes.subarray(0, 4));
    const isPicture = PICTURE_STARTS.some((known) => start.startsWith(known));
    return isPicture && bytes.length <= LARGEST_TILE_BYTES ? bytes : notATile();
  } finally {
    clearTimeout(timer);
    request.abort();
  }
}

/** Holds the tiles of one address, and drops none by itself: a saved area must be there in the forest. */
export function createTileCache(folder: Folder): TileCache {
  let loading = new Map<string, Promise<string | null>>();

  return {
    cached: (tile) => folder.uri(fileOf(tile)),
    load(tile, address) {
      const [file, url, loads] = [fileOf(tile), tileUrl(address, tile), loading];
      const fetchOnce = async (): Promise<string | null> => {
        const kept = await folder.uri(file);
        const bytes = kept === null ? await download(url) : null;
        // A download that outlives `clear` may belong to the address before.
        if (!bytes || loads !== loading) return kept;
        await folder.write(file, bytes);
        return folder.uri(file);
      };
      const load = loads.get(url) ?? fetchOnce();
      loads.set(url, load);
      load.catch(() => loads.delete(url));
      return load;
    },
    check: async (address) => void (await download(tileUrl(address, { z: 1, x: 0, y: 0 }))),
    usage: folder.usage,
    clear() {
      loading = new Map();
      return folder.clear();
    },
  };
}
