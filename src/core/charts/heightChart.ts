import { extent, max, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { curveValue, type HeightCurve } from '@/forestry/heightCurves';
import { BREAST_HEIGHT_M } from '@/forestry/tree';

import { withUnit } from '../i18n/figures';
import type { Locale } from '../i18n/locale';
import { drawAxes, ticksOf } from './axes';
import { dot, point, type Drawing, type Size } from './drawing';
import { withoutOverlaps } from './withoutOverlaps';

const CURVE_STEPS = 60;
const MANY_TREES = 400;

export interface HeightSample {
  trees: readonly { dbhCm: number; heightM: number }[];
  curve: HeightCurve | null;
  heightTitle: string;
}

/** Measured heights against diameter, and the curve over the diameters that they span. */
export function heightChart(
  { trees, curve, heightTitle }: HeightSample,
  size: Size,
  { t, format }: Locale,
): Drawing {
  const [thinnest = 0, thickest = 0] = extent(trees, ({ dbhCm }) => dbhCm);
  const fitted = (curve ? range(CURVE_STEPS + 1) : []).map((step) => {
    const dbhCm = thinnest + ((thickest - thinnest) * step) / CURVE_STEPS;
    return { dbhCm, heightM: BREAST_HEIGHT_M + curveValue(curve!, dbhCm) };
  });
  const tallest = max([trees, fitted], (some) => max(some, ({ heightM }) => heightM)) ?? 0;
  const { drawing, y, left, right, labelAcross } = drawAxes(
    size,
    {
      yMax: format.toDisplay('height', tallest),
      yTitle: withUnit(heightTitle, 'height', format),
      xTitle: withUnit(t.terms.dbh, 'diameter', format),
    },
    format,
  );
  const x = scaleLinear([0, format.toDisplay('diameter', thickest) || 1], [left, right]).nice(8);
  labelAcross(ticksOf(x, 8, format));

  const place = ({ dbhCm, heightM }: HeightSample['trees'][number]): { x: number; y: number } => ({
    x: x(format.toDisplay('diameter', dbhCm)),
    y: y(format.toDisplay('height', heightM)),
  });
  const radius = trees.length > MANY_TREES ? 1.3 : 2.5;
  const dots = withoutOverlaps(trees.map(place), 3).map((at) => dot(at.x, at.y, radius));
  drawing.shapes.push({ path: dots.join(''), fill: 'fieldBorder' });
  if (curve) {
    const path = `M${fitted
      .map(place)
      .map((at) => point(at.x, at.y))
      .join('L')}`;
    // A pale edge keeps the line apart from the dots in black and white.
    drawing.shapes.push(
      { path, stroke: 'card', strokeWidth: 5 },
      { path, stroke: 'primary', strokeWidth: 2.2 },
    );
  }
  return drawing;
}
