import { scaleLinear } from 'd3-scale';

import type { DiameterClass, StandRow } from '@/forestry/standTables';

import { withUnit } from '../i18n/figures';
import type { Locale } from '../i18n/locale';
import { drawAxes } from './axes';
import { box, type Drawing, type Size } from './drawing';

/** Trees per hectare in each diameter class, as a histogram. */
export function diameterChart(
  classes: readonly (StandRow & DiameterClass)[],
  size: Size,
  { t, format }: Locale,
): Drawing {
  const trees = (row: StandRow): number => format.toDisplay('countPerArea', row.perHa.trees);
  const { drawing, y, left, right, labelAcross } = drawAxes(
    size,
    {
      yMax: Math.max(0, ...classes.map(trees)),
      yTitle: withUnit(t.terms.measures.trees, 'countPerArea', format),
      xTitle: withUnit(t.terms.dbh, 'diameter', format),
    },
    format,
  );
  const [first] = classes;
  const last = classes[classes.length - 1];
  if (!first || !last) return drawing;

  const x = scaleLinear([first.fromCm, last.toCm], [left, right]);
  const widthCm = first.toCm - first.fromCm;
  const gap = Math.min(1, (x(first.toCm) - left) / 8);
  const bars = classes.map((row) =>
    box(x(row.fromCm) + gap, y(0), x(row.toCm) - gap, y(trees(row))),
  );
  drawing.shapes.push({ path: bars.join(''), fill: 'primary' });
  const limits = Math.round((last.toCm - first.fromCm) / widthCm) + 1;
  labelAcross(
    Array.from({ length: limits }, (_, index) => first.fromCm + index * widthCm).map((cm) => ({
      at: x(cm),
      text: format.editable('diameter', cm),
    })),
  );
  return drawing;
}
