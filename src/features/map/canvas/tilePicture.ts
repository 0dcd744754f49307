import { DEEPEST_TILE, enclosingTile, tilesIn, type Tile } from '@/core/geo/tiles';
import type { Viewport } from '@/core/geo/mercator';
import type { TileCache } from '@/services/field/types';

type Percent = `${number}%`;

export interface TilePicture {
  uri: string;
  /** Where the image lies, relative to the tile. A shallower level's reaches beyond it. */
  frame: Record<'left' | 'top' | 'width' | 'height', Percent>;
}

/** Enlarged further than this, a tile says less than the grid. */
const MOST_LEVELS_UP = 5;

export const visibleTiles = (viewport: Viewport): Tile[] =>
  tilesIn(viewport, Math.min(Math.round(viewport.zoom), DEEPEST_TILE));

function pictureOf(tile: Tile, source: Tile, uri: string): TilePicture {
  const across = 2 ** (tile.z - source.z);
  const side: Percent = `${100 * across}%`;
  const offset = (index: number): Percent => `${-100 * (index % across)}%`;
  return { uri, frame: { left: offset(tile.x), top: offset(tile.y), width: side, height: side } };
}

/**
 * Shows the sharpest picture of a tile that is on the device, then a sharper one if the server has
 * it. With neither it shows nothing, and the grid beneath stays in view.
 */
export async function showTile(
  cache: TileCache,
  address: string,
  tile: Tile,
  show: (picture: TilePicture) => void,
): Promise<void> {
  const levels = Math.min(tile.z, MOST_LEVELS_UP) + 1;
  const sources = Array.from({ length: levels }, (_, up) => enclosingTile(tile, tile.z - up));
  async function showFirst(find: (source: Tile) => Promise<string | null>): Promise<void> {
    for (const [index, source] of sources.entries()) {
      const uri = await find(source);
      if (uri === null) continue;
      sources.length = index;
      return show(pictureOf(tile, source, uri));
    }
  }
  try {
    await showFirst(cache.cached);
    await showFirst((source) => cache.load(source, address));
  } catch {
    // Being out of reach of the server is the usual state in a forest.
  }
}
