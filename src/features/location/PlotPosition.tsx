import type { ReactElement } from 'react';

import type { StoredPlot } from '@/db/plots';

import { PositionLine } from './PositionLine';

export function PlotPosition({ plot }: { plot: StoredPlot }): ReactElement {
  return <PositionLine {...plot} />;
}
