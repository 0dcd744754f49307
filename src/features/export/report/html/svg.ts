import { LABEL_SIZE, type Drawing } from '@/core/charts/drawing';
import { LIGHT } from '@/core/theme/tokens';

import { element, type Markup } from './markup';

/** Paints a drawing as vector graphics that scale to the page's width. */
export const drawingSvg = ({ width, height, shapes, labels }: Drawing, label: string): Markup =>
  element(
    'svg',
    {
      viewBox: `0 0 ${width} ${height}`,
      role: 'img',
      'aria-label': label,
      'font-size': LABEL_SIZE,
    },
    [
      ...shapes.map(({ path, fill, stroke, strokeWidth, dash }) =>
        element('path', {
          d: path,
          fill: fill ? LIGHT[fill] : 'none',
          stroke: stroke && LIGHT[stroke],
          'stroke-width': strokeWidth,
          'stroke-dasharray': dash,
        }),
      ),
      ...labels.map(({ text, x, y, anchor, ink = 'muted', italic }) =>
        element(
          'text',
          {
            x: x.toFixed(1),
            y: y.toFixed(1),
            fill: LIGHT[ink],
            'text-anchor': anchor,
            'font-style': italic && 'italic',
          },
          text,
        ),
      ),
    ],
  );
