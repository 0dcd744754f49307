import type { Locale } from '../i18n/locale';
import type { Reading } from '../numbers/readNumber';
import { clamp, cornerOf, worldPx, type Viewport } from './mercator';

/** A square of the map, numbered from the north-west as tile servers do. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Few servers go deeper; closer views enlarge these. */
export const DEEPEST_TILE = 19;
const LONGEST_ADDRESS = 2000;

function spanOf(viewport: Viewport, z: number): Record<'x' | 'y' | 'columns' | 'rows', number> {
  const corner = cornerOf(viewport);
  const index = (px: number): number =>
    clamp(Math.floor(px / worldPx(viewport.zoom - z)), 0, 2 ** z - 1);
  const [x, y] = [index(corner.x), index(corner.y)];
  return {
    x,
    y,
    columns: index(corner.x + viewport.width) - x + 1,
    rows: index(corner.y + viewport.height) - y + 1,
  };
}

/** The tiles of level `z` that cover the viewport. */
export function tilesIn(viewport: Viewport, z: number): Tile[] {
  const { x, y, columns, rows } = spanOf(viewport, z);
  return Array.from({ length: columns * rows }, (_, i) => ({
    z,
    x: x + (i % columns),
    y: y + Math.floor(i / columns),
  }));
}

/** The viewport's tiles from the top down, through as many whole levels as fit in `most`. */
export function tilesOfArea(viewport: Viewport, most: number): Tile[] {
  const tiles: Tile[] = [];
  for (let z = 0; z <= DEEPEST_TILE; z++) {
    const { columns, rows } = spanOf(viewport, z);
    if (tiles.length + columns * rows > most) break;
    tiles.push(...tilesIn(viewport, z));
  }
  return tiles;
}

/** The tile of a shallower level that holds this one. */
export const enclosingTile = ({ z, x, y }: Tile, level: number): Tile => ({
  z: level,
  x: x >> (z - level),
  y: y >> (z - level),
});

const PLACEHOLDER = /\{([^{}]*)\}/g;

/** `{-y}` counts from the south; `{s}` is a mirror and `{r}` a density suffix, as in Leaflet. */
export function tileUrl(address: string, { z, x, y }: Tile): string {
  const values = new Map(Object.entries({ z, zoom: z, x, y, '-y': 2 ** z - 1 - y, s: 'a', r: '' }));
  return address.replace(PLACEHOLDER, (whole, name: string) =>
    String(values.get(name.toLowerCase()) ?? whole),
  );
}

/** Phones and secure pages refuse plain HTTP, except from the device itself. */
const SECURE = /^(https:\/\/[^\s/?#@]+|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?)\/\S+$/i;
const NEEDED = [/\{(z|zoom)\}/i, /\{x\}/i, /\{-?y\}/i];

/** Reads a tile address as it is typed or pasted. Blank means that there is none. */
export function readTileAddress(text: string, { t }: Locale): Reading<string> {
  const address = text.trim().replace(/%7B/gi, '{').replace(/%7D/gi, '}');
  if (address === '') return { value: '' };
  if (address.length > LONGEST_ADDRESS) return { error: t.common.tooLong(LONGEST_ADDRESS) };
  if (!SECURE.test(address)) return { error: t.map.source.needsHttps };
  if (!NEEDED.every((part) => part.test(address))) return { error: t.map.source.needsNumbers };
  const [unfilled] = tileUrl(address, { z: 0, x: 0, y: 0 }).match(PLACEHOLDER) ?? [];
  return unfilled ? { error: t.map.source.unfilled(unfilled) } : { value: address };
}
