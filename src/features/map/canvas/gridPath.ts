import { cornerOf, TILE_PX, type Viewport } from '@/core/geo/mercator';

export const CELLS_PER_TILE = 4;

/** The plain grid as an SVG path. Its lines are fixed to the ground, so they show the map moving. */
export function gridPath(viewport: Viewport): string {
  const { zoom, width, height } = viewport;
  const cell = (TILE_PX / CELLS_PER_TILE) * 2 ** (zoom - Math.round(zoom));
  const corner = cornerOf(viewport);
  const first = (edge: number): number => Math.ceil(edge / cell) * cell - edge;
  let path = '';
  for (let x = first(corner.x); x < width; x += cell) path += `M${x.toFixed(1)} 0V${height}`;
  for (let y = first(corner.y); y < height; y += cell) path += `M0 ${y.toFixed(1)}H${width}`;
  return path;
}
