import type { LatLon } from './coordinates';

export interface Pixel {
  x: number;
  y: number;
}
export interface Size {
  width: number;
  height: number;
}
/** A map's centre, and its zoom: at 0 the world is one tile wide, and each step doubles that. */
export interface Viewpoint extends LatLon {
  zoom: number;
}
/** What a map of some size shows. */
export type Viewport = Viewpoint & Size;

export const TILE_PX = 256;
const EQUATOR_M = 40_075_016.686;
/** Web Mercator is square, and ends here. */
const LAST_LATITUDE = 85.0511287798;
const RADIAN = Math.PI / 180;

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const worldPx = (zoom: number): number => TILE_PX * 2 ** zoom;

/** Web Mercator pixels from the world's north-west corner. */
function project({ lat, lon }: LatLon, zoom: number): Pixel {
  const northing = Math.asinh(Math.tan(clamp(lat, -LAST_LATITUDE, LAST_LATITUDE) * RADIAN));
  const world = worldPx(zoom);
  return { x: (0.5 + lon / 360) * world, y: (0.5 - northing / (2 * Math.PI)) * world };
}

/** A pixel beyond the world's edge gives the edge. */
function unproject({ x, y }: Pixel, zoom: number): LatLon {
  const fromMiddle = (px: number): number => clamp(px / worldPx(zoom), 0, 1) - 0.5;
  return {
    lat: Math.atan(Math.sinh(-2 * Math.PI * fromMiddle(y))) / RADIAN,
    lon: 360 * fromMiddle(x),
  };
}

/** The viewport's top left corner, in the pixels of `project`. */
export function cornerOf(viewport: Viewport): Pixel {
  const { x, y } = project(viewport, viewport.zoom);
  return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
}

export function toScreen(place: LatLon, viewport: Viewport): Pixel {
  const { x, y } = project(place, viewport.zoom);
  const corner = cornerOf(viewport);
  return { x: x - corner.x, y: y - corner.y };
}

export function fromScreen({ x, y }: Pixel, viewport: Viewport): LatLon {
  const corner = cornerOf(viewport);
  return unproject({ x: corner.x + x, y: corner.y + y }, viewport.zoom);
}

/** The closest viewpoint, up to `maxZoom`, that has all of one or more places within `size`. */
export function fitPlaces(places: readonly LatLon[], size: Size, maxZoom: number): Viewpoint {
  let [south, north, west, east] = [90, -90, 180, -180];
  for (const { lat, lon } of places) {
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
  }
  const from = project({ lat: north, lon: west }, 0);
  const to = project({ lat: south, lon: east }, 0);
  const scale = Math.min(size.width / (to.x - from.x), size.height / (to.y - from.y));
  return {
    ...unproject({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0),
    zoom: clamp(Math.log2(scale), 0, maxZoom),
  };
}

export const metresPerPixel = ({ lat, zoom }: Pick<Viewpoint, 'lat' | 'zoom'>): number =>
  (EQUATOR_M * Math.cos(clamp(lat, -LAST_LATITUDE, LAST_LATITUDE) * RADIAN)) / worldPx(zoom);
