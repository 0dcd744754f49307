import { scaleLinear } from 'd3-scale';

import type { Axis, LatLon } from '../geo/coordinates';
import { fitPlaces, fromScreen, toScreen, type Pixel, type Viewport } from '../geo/mercator';
import { scaleBar } from '../geo/scale';
import type { Format } from '../numbers/format';
import { ticksOf } from './axes';
import {
  box,
  dot,
  LABEL_SIZE,
  labelWidth,
  point,
  segment,
  type Drawing,
  type Label,
  type Shape,
  type Size,
} from './drawing';
import { withoutOverlaps } from './withoutOverlaps';

/** Room for the latitudes on the right, and for the longitudes, legend and scale bar below. */
const MARGIN = { right: 72, bottom: 72 };
const PADDING = 56;
const CLOSEST_ZOOM = 18;
const MOST_LABELS = 150;

type MarkerLook = Omit<Shape, 'path'> & { draw: (x: number, y: number, r: number) => string };

/** Each differs in shape, for a map printed in black and white. Later kinds lie on top. */
const LOOKS = {
  tree: { draw: (x, y, r) => dot(x, y, r / 2), fill: 'fieldBorder' },
  planned: {
    draw: (x, y, r) => segment(x - r, y, x + r, y) + segment(x, y - r, x, y + r),
    stroke: 'text',
  },
  empty: { draw: dot, fill: 'card', stroke: 'fieldBorder' },
  measured: { draw: dot, fill: 'primary' },
  point: {
    draw: (x, y, r) => `${segment(x - r, y + r, x + r, y + r)}L${point(x, y - r)}Z`,
    fill: 'warning',
  },
} satisfies Record<string, MarkerLook>;
export type MarkerKind = keyof typeof LOOKS;

export interface MapMarker extends LatLon {
  kind: MarkerKind;
  label?: string;
}

function drawGraticule({ shapes, labels }: Drawing, view: Viewport, format: Format): void {
  const { width, height } = view;
  const corners = [fromScreen({ x: 30, y: height }, view), fromScreen({ x: width, y: 8 }, view)];
  const ticks = (axis: Axis): (Pixel & { text: string })[] => {
    const span = corners.map((corner) => corner[axis]);
    return ticksOf(scaleLinear(span, span), 4, format).map(({ at, text }) => ({
      ...toScreen({ ...view, [axis]: at }, view),
      text: `${text}°`,
    }));
  };
  for (const { x, text } of ticks('lon')) {
    shapes.push({ path: segment(x, 0, x, height), stroke: 'border' });
    labels.push({ text, x, y: height + 16, anchor: 'middle' });
  }
  for (const { y, text } of ticks('lat')) {
    shapes.push({ path: segment(0, y, width, y), stroke: 'border' });
    labels.push({ text, x: width + 6, y: y + 4, anchor: 'start' });
  }
  shapes.push({ path: box(0.5, 0.5, width, height), stroke: 'fieldBorder' });
}

function drawScaleAndNorth({ shapes, labels }: Drawing, view: Viewport, format: Format): void {
  const { px, label } = scaleBar(view, view.width / 3, format);
  const y = view.height + MARGIN.bottom - 10;
  const north = view.width - 20;
  shapes.push(
    { path: box(0.5, y, px + 0.5, y + 6), fill: 'card', stroke: 'text' },
    { path: box(0.5, y, px / 2 + 0.5, y + 6), fill: 'text' },
    { path: `M${north} 24l6 20-6-5-6 5Z`, fill: 'text' },
  );
  labels.push(
    { text: label, x: px + 8, y: y + 7, anchor: 'start', ink: 'text' },
    { text: 'N', x: north, y: 19, anchor: 'middle', ink: 'text' },
  );
}

/** Labels beside their markers, leaving out any that would run into another or out of the frame. */
function markerLabels(markers: readonly (MapMarker & Pixel)[], width: number): Label[] {
  const named = markers.filter(({ label }) => label);
  const placed: (Label & { from: number; to: number })[] = [];
  for (const { x, y, label: text = '' } of named.length <= MOST_LABELS ? named : []) {
    const anchor = x + 8 + labelWidth(text) <= width ? 'start' : 'end';
    const from = anchor === 'start' ? x + 8 : x - 8 - labelWidth(text);
    const to = from + labelWidth(text);
    const label = {
      text,
      x: anchor === 'start' ? from : to,
      y: y + 4,
      anchor,
      ink: 'text',
      from,
      to,
    } as const;
    const crowded = placed.some(
      (other) => other.from < to && from < other.to && Math.abs(other.y - label.y) < LABEL_SIZE,
    );
    if (from >= 0 && !crowded) placed.push(label);
  }
  return placed;
}

/** One or more markers on a grid of degrees, with a legend, a scale bar and north. */
export function plotMap(
  markers: readonly MapMarker[],
  size: Size,
  legend: Record<MarkerKind, string>,
  format: Format,
): Drawing {
  const frame = { width: size.width - MARGIN.right, height: size.height - MARGIN.bottom };
  const room = { width: frame.width - 2 * PADDING, height: frame.height - PADDING };
  const view = { ...fitPlaces(markers, room, CLOSEST_ZOOM), ...frame };
  const drawing: Drawing = { ...size, shapes: [], labels: [] };
  drawGraticule(drawing, view, format);

  const placed = markers.map((marker) => ({ ...marker, ...toScreen(marker, view) }));
  const radius = markers.length > MOST_LABELS ? 2.6 : 4.5;
  const key = { x: 6, y: frame.height + 38 };
  for (const [kind, { draw, ...look }] of Object.entries(LOOKS) as [MarkerKind, MarkerLook][]) {
    const shown = withoutOverlaps(
      placed.filter((marker) => marker.kind === kind),
      3,
    );
    if (shown.length === 0) continue;
    const path = shown.map(({ x, y }) => draw(x, y, radius)).join('') + draw(key.x, key.y, 4.5);
    drawing.shapes.push({ ...look, path });
    drawing.labels.push({
      text: legend[kind],
      x: key.x + 10,
      y: key.y + 4,
      anchor: 'start',
      ink: 'text',
    });
    key.x += labelWidth(legend[kind]) + 32;
  }
  drawing.labels.push(...markerLabels(placed, frame.width));
  drawScaleAndNorth(drawing, view, format);
  return drawing;
}
