import type { ReactNode } from 'react';

import type { StoredPlot } from '@/db/plots';

export function PlotPosition(_props: { plot: StoredPlot }): ReactNode {
  return null;
}
