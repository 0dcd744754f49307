import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { Format } from '../numbers/format';
import { LABEL_SIZE, labelWidth, segment, type Drawing, type Label, type Size } from './drawing';

const TOP = 28;
const BOTTOM = 40;
const RIGHT = 14;
const GAP = 6;

export interface Tick {
  at: number;
  text: string;
}

/** Round values along a scale, each with as many decimals as their step needs. */
export function ticksOf(scale: ScaleLinear<number, number>, count: number, format: Format): Tick[] {
  const values = scale.ticks(count);
  const step = (values[1] ?? 1) - (values[0] ?? 0);
  const digits = Math.max(0, Math.ceil(-Math.log10(step) - 1e-9));
  return values.map((value) => ({ at: scale(value), text: format.number(value, digits) }));
}

export interface Axes {
  /** Add the chart's own shapes to this. */
  drawing: Drawing;
  y: ScaleLinear<number, number>;
  left: number;
  right: number;
  /** Labels the horizontal axis, leaving out labels that would touch. */
  labelAcross: (ticks: readonly Tick[]) => void;
}

/** A ruled vertical axis from zero to at least `yMax`, in display units, and both axes' titles. */
export function drawAxes(
  size: Size,
  { yMax, yTitle, xTitle }: { yMax: number; yTitle: string; xTitle: string },
  format: Format,
): Axes {
  const bottom = size.height - BOTTOM;
  const y = scaleLinear([0, yMax || 1], [bottom, TOP]).nice(4);
  const ticks = ticksOf(y, 4, format);
  const left = Math.max(...ticks.map(({ text }) => labelWidth(text))) + GAP;
  const right = size.width - RIGHT;
  const drawing: Drawing = {
    ...size,
    shapes: [
      { path: ticks.map(({ at }) => segment(left, at, right, at)).join(''), stroke: 'border' },
      { path: segment(left, bottom, right, bottom), stroke: 'fieldBorder' },
    ],
    labels: [
      { text: yTitle, x: 0, y: LABEL_SIZE, anchor: 'start' },
      { text: xTitle, x: (left + right) / 2, y: size.height - 4, anchor: 'middle' },
      ...ticks.map(({ at, text }): Label => ({ text, x: left - GAP, y: at + 4, anchor: 'end' })),
    ],
  };

  const labelAcross: Axes['labelAcross'] = (across) => {
    const widest = Math.max(...across.map(({ text }) => labelWidth(text))) + GAP;
    const every = Math.ceil((widest * across.length) / (right - left));
    across.forEach(({ at, text }, index) => {
      if (index % every === 0)
        drawing.labels.push({ text, x: at, y: bottom + 16, anchor: 'middle' });
    });
  };
  return { drawing, y, left, right, labelAcross };
}
