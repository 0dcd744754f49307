import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { Format } from '../numbers/format';
import { ticksOf } from './axes';
import { box, dot, labelWidth, segment, type Drawing, type Label, type Shape } from './drawing';

const ROW = 22;
const BOTTOM = 40;
const RIGHT = 32;
const GAP = 8;
const LONGEST_NAME = 32;

/** In display units. */
export interface NamedValue {
  name: string;
  italic?: boolean;
  value: number;
  /** Half the width of its confidence interval. */
  error?: number;
}

interface Look {
  width: number;
  title: string;
  /** `points` are means, drawn with their error bars. */
  as: 'bars' | 'points';
}

function shortened(name: string): string {
  const letters = [...name];
  return letters.length > LONGEST_NAME ? `${letters.slice(0, LONGEST_NAME - 1).join('')}…` : name;
}

/** One line for each name, so that long names and many of them stay legible. */
export function rankChart(
  rows: readonly NamedValue[],
  { width, title, as }: Look,
  format: Format,
): Drawing {
  const names = rows.map(({ name }) => shortened(name));
  const left = (max(names, labelWidth) ?? 0) + 2 * GAP;
  const bottom = rows.length * ROW + GAP;
  const most = max(rows, ({ value, error = 0 }) => value + error);
  const x = scaleLinear([0, most || 1], [left, width - RIGHT])
    .nice(5)
    .clamp(true);
  const ticks = ticksOf(x, 5, format);
  const middle = (index: number): number => (index + 0.5) * ROW + GAP / 2;
  const each = (draw: (row: NamedValue, y: number) => string): string =>
    rows.map((row, index) => draw(row, middle(index))).join('');

  const errorBar = ({ value, error }: NamedValue, y: number): string => {
    if (!error) return '';
    const [from, to] = [x(value - error), x(value + error)];
    return (
      segment(from, y, to, y) + segment(from, y - 5, from, y + 5) + segment(to, y - 5, to, y + 5)
    );
  };
  const marks: Shape[] =
    as === 'bars'
      ? [{ path: each(({ value }, y) => box(left, y - 7, x(value), y + 7)), fill: 'primary' }]
      : [
          { path: each(errorBar), stroke: 'text', strokeWidth: 1.2 },
          { path: each(({ value }, y) => dot(x(value), y, 4.5)), fill: 'primary', stroke: 'card' },
        ];

  return {
    width,
    height: bottom + BOTTOM,
    shapes: [
      { path: ticks.map(({ at }) => segment(at, 0, at, bottom)).join(''), stroke: 'border' },
      { path: segment(left, 0, left, bottom), stroke: 'fieldBorder' },
      ...marks,
    ],
    labels: [
      { text: title, x: (left + width - RIGHT) / 2, y: bottom + BOTTOM - 4, anchor: 'middle' },
      ...ticks.map(({ at, text }): Label => ({ text, x: at, y: bottom + 16, anchor: 'middle' })),
      ...rows.map(({ italic }, index): Label => ({
        text: names[index]!,
        x: left - GAP,
        y: middle(index) + 4,
        anchor: 'end',
        ink: 'text',
        italic,
      })),
    ],
  };
}
