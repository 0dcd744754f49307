import { DomUtil, GridLayer, type Coords, type GridLayerOptions } from 'leaflet';

import { DEEPEST_TILE } from '@/core/geo/tiles';
import type { TileCache } from '@/services/field/types';

import { CELLS_PER_TILE } from './gridPath';
import { showTile } from './tilePicture';

function layerOf(
  options: GridLayerOptions,
  draw: (square: HTMLElement, tile: Coords) => void,
): GridLayer {
  return new (class extends GridLayer {
    protected override createTile(tile: Coords): HTMLElement {
      const square = DomUtil.create('div');
      draw(square, tile);
      return square;
    }
  })(options);
}

export function gridLayer(colour: string): GridLayer {
  const cell = `${100 / CELLS_PER_TILE}%`;
  const lines = (towards: string): string =>
    `linear-gradient(to ${towards}, ${colour} 1px, transparent 1px) 0 0 / ${cell} ${cell}`;
  return layerOf({ className: 'grid', zIndex: 1 }, ({ style }) => {
    style.background = `${lines('right')}, ${lines('bottom')}`;
  });
}

export const tileLayer = (cache: TileCache, address: string): GridLayer =>
  layerOf({ zIndex: 2, maxNativeZoom: DEEPEST_TILE, updateWhenZooming: false }, (square, tile) => {
    // A pixel of overlap hides the seams that a fractional zoom would leave.
    Object.assign(square.style, { overflow: 'hidden', padding: '0 1px 1px 0' });
    void showTile(cache, address, tile, ({ uri, frame }) => {
      const image = Object.assign(new Image(), { src: uri, alt: '' });
      Object.assign(image.style, frame, { position: 'absolute' });
      square.replaceChildren(image);
    });
  });
