import type { LatLon } from '@/core/geo/coordinates';
import {
  clamp,
  fitPlaces,
  fromScreen,
  toScreen,
  type Pixel,
  type Size,
  type Viewpoint,
  type Viewport,
} from '@/core/geo/mercator';

/** At `stand` a phone shows some 400 m, and at `max` trees 5 m apart have a pin each. */
export const ZOOM = { min: 1, stand: 17, max: 21 } as const;
export const WHOLE_WORLD: Viewpoint = { lat: 15, lon: -30, zoom: ZOOM.min };

/** Keeps fitted pins clear of the map's edges, buttons and scale. */
const INSET_PX = 80;

export function fitView(places: readonly LatLon[], size: Size, maxZoom: number): Viewpoint {
  const inner = (side: number): number => Math.max(side - 2 * INSET_PX, side / 3);
  const fitted = fitPlaces(
    places,
    { width: inner(size.width), height: inner(size.height) },
    maxZoom,
  );
  return { ...fitted, zoom: Math.max(fitted.zoom, ZOOM.min) };
}

/** Zooms by some steps, keeping in place the ground under `focus`, which is by default the middle. */
export function zoomed(
  viewport: Viewport,
  steps: number,
  focus: Pixel = { x: viewport.width / 2, y: viewport.height / 2 },
): Viewport {
  const zoom = clamp(viewport.zoom + steps, ZOOM.min, ZOOM.max);
  const shrink = 2 ** (viewport.zoom - zoom);
  const x = focus.x + (viewport.width / 2 - focus.x) * shrink;
  const y = focus.y + (viewport.height / 2 - focus.y) * shrink;
  return { ...viewport, ...fromScreen({ x, y }, viewport), zoom };
}

/** Moves the ground along with a finger. */
export const dragged = (viewport: Viewport, by: Pixel): Viewport => ({
  ...viewport,
  ...fromScreen({ x: viewport.width / 2 - by.x, y: viewport.height / 2 - by.y }, viewport),
});

/** Whether a map showing one would look any different showing the other. */
export function differs(viewport: Viewport, other: Viewpoint): boolean {
  const { x, y } = toScreen(other, viewport);
  const offPx = Math.hypot(x - viewport.width / 2, y - viewport.height / 2);
  return offPx > 2 || Math.abs(viewport.zoom - other.zoom) > 0.01;
}
