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

/** Keeps fitted pins and their labels clear of the map's edges, its scale and its buttons. */
const INSET = { top: 56, right: 76, bottom: 48, left: 40 };

export function fitView(
  places: readonly LatLon[],
  { width, height }: Size,
  maxZoom: number,
): Viewport {
  const { top, right, bottom, left } = INSET;
  const clear = {
    width: Math.max(width - left - right, width / 3),
    height: Math.max(height - top - bottom, height / 3),
  };
  const fitted = fitPlaces(places, clear, maxZoom);
  return dragged(
    { ...fitted, zoom: Math.max(fitted.zoom, ZOOM.min), width, height },
    { x: (left - right) / 2, y: (top - bottom) / 2 },
  );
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
