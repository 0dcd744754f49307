import { scaleLinear } from 'd3-scale';

import type { Log } from '@/forestry/taper/bucking';
import type { StemPoint } from '@/forestry/taper/measuredProfile';
import type { StemProfile } from '@/forestry/taper/profile';
import { BREAST_HEIGHT_M } from '@/forestry/tree';

import { withUnit } from '../i18n/figures';
import type { Locale } from '../i18n/locale';
import { drawAxes, ticksOf } from './axes';
import { dot, LABEL_SIZE, point, type Drawing, type Size } from './drawing';

const SAMPLES = 60;
/** Half the widest that the stem is drawn. The rest of the width holds the names of the logs. */
const REACH = 56;

interface Stem {
  profile: StemProfile;
  points?: readonly StemPoint[];
  logs?: readonly Log[];
}

/** A stem standing upright, with its logs and measured points. The scale below reads diameter at its edge. */
export function stemChart(
  { profile, points = [], logs = [] }: Stem,
  size: Size,
  { t, format }: Locale,
): Drawing {
  const axes = drawAxes(
    size,
    {
      yMax: format.toDisplay('height', profile.heightM),
      yTitle: withUnit(t.terms.height, 'height', format),
      xTitle: withUnit(t.taper.diameter, 'diameter', format),
    },
    format,
  );
  const { drawing, left, right } = axes;
  const heights = [
    ...Array.from({ length: SAMPLES + 1 }, (_, index) => (profile.heightM * index) / SAMPLES),
    ...points.map(({ heightM }) => heightM),
    BREAST_HEIGHT_M,
  ].sort((a, b) => a - b);

  const centre = left + (right - left) * (logs.length > 0 ? 0.28 : 0.5);
  const widest = format.toDisplay(
    'diameter',
    Math.max(...heights.map((h) => profile.diameterAt(h))),
  );
  const half = scaleLinear([0, widest || 1], [0, REACH]).nice(3);
  const x = (diameterCm: number, side: number): number =>
    centre + side * half(format.toDisplay('diameter', diameterCm));
  const y = (heightM: number): number => axes.y(format.toDisplay('height', heightM));
  const outline = (fromM: number, toM: number): string => {
    const upward = [fromM, ...heights.filter((h) => h > fromM && h < toM), toM];
    const edge = (side: number): string[] =>
      upward.map((h) => point(x(profile.diameterAt(h), side), y(h)));
    return `M${[...edge(1), ...edge(-1).reverse()].join('L')}Z`;
  };

  axes.labelAcross(ticksOf(half, 2, format).map(({ at, text }) => ({ at: centre + at, text })));
  drawing.shapes.push({
    path: outline(0, profile.heightM),
    fill: logs.length > 0 ? 'page' : 'soft',
    stroke: 'fieldBorder',
  });
  let lastLabelY = Infinity;
  logs.forEach(({ product, startM, lengthM }, index) => {
    drawing.shapes.push({
      path: outline(startM, startM + lengthM),
      fill: 'soft',
      stroke: 'primary',
      strokeWidth: 1.5,
    });
    const labelY = y(startM + lengthM / 2) + LABEL_SIZE / 3;
    if (lastLabelY - labelY <= LABEL_SIZE) return;
    lastLabelY = labelY;
    drawing.labels.push({
      text: `${index + 1}. ${product.name}`,
      x: centre + REACH + 4,
      y: labelY,
      anchor: 'start',
      ink: 'text',
    });
  });
  const marks = points.flatMap(({ heightM, diameterCm }) =>
    [1, -1].map((side) => dot(x(diameterCm, side), y(heightM), 3.5)),
  );
  if (marks.length > 0) drawing.shapes.push({ path: marks.join(''), fill: 'text' });
  return drawing;
}
