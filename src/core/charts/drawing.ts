import type { Palette } from '../theme/tokens';

type Ink = keyof Palette;

export interface Shape {
  /** SVG path data. */
  path: string;
  fill?: Ink;
  stroke?: Ink;
  strokeWidth?: number;
  dash?: string;
}

export interface Label {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  ink?: Ink;
  italic?: boolean;
}

export interface Size {
  width: number;
  height: number;
}

/** A chart as plain geometry. Screens paint it with react-native-svg, and the report as SVG text. */
export interface Drawing extends Size {
  shapes: Shape[];
  labels: Label[];
}

export const LABEL_SIZE = 12;

/** A generous guess, since geometry is laid out before any font is at hand. */
export const labelWidth = (text: string): number => text.length * LABEL_SIZE * 0.62;

export const point = (x: number, y: number): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

export const segment = (x1: number, y1: number, x2: number, y2: number): string =>
  `M${point(x1, y1)}L${point(x2, y2)}`;

export const box = (x1: number, y1: number, x2: number, y2: number): string =>
  `${segment(x1, y1, x2, y1)}L${point(x2, y2)}L${point(x1, y2)}Z`;

export const dot = (x: number, y: number, r: number): string =>
  `M${point(x - r, y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
