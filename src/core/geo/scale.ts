import type { Format } from '../numbers/format';
import { metresPerPixel, type Viewpoint } from './mercator';

const LONG_UNITS = { metric: { symbol: 'km', size: 1000 }, us: { symbol: 'mi', size: 1609.344 } };

function unitFor(metres: number, format: Format): { symbol: string; size: number } {
  const long = LONG_UNITS[format.system];
  return metres >= long.size ? long : format.unit('length');
}

/** "35 m", "1.2 km", "400 ft", "2 mi". */
export function writeDistance(metres: number, format: Format): string {
  const { symbol, size } = unitFor(metres, format);
  const shown = metres / size;
  return `${format.brief('ratio', shown, shown < 10 ? 1 : 0)}\u00a0${symbol}`;
}

/** The longest round distance that fits in `maxPx`. */
export function scaleBar(
  viewpoint: Viewpoint,
  maxPx: number,
  format: Format,
): { px: number; label: string } {
  const perPixel = metresPerPixel(viewpoint);
  const { size } = unitFor(maxPx * perPixel, format);
  const most = (maxPx * perPixel) / size;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = ([5, 2].find((step) => step * power <= most) ?? 1) * power * size;
  return { px: metres / perPixel, label: writeDistance(metres, format) };
}
