import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Column, Inline } from '@/components/Flow';
import { Text } from '@/components/Text';
import { dotted } from '@/core/i18n/names';
import { describeReach, describeSlopeReach } from '@/core/i18n/plots';
import { useLocale } from '@/core/i18n/useLocale';
import { markPlotEmpty, updatePlot, type StoredPlot } from '@/db/plots';
import { useAttempt } from '@/workflows/useAttempt';
import { useDatabase } from '@/workflows/useDatabase';

/** What to lay out on the ground, and the plot's two marks. */
export function PlotSummary({ plot }: { plot: StoredPlot }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const db = useDatabase();
  const attempt = useAttempt();
  const { shape, sizeM2, slopeDeg, isPilot, isEmpty, treeCount } = plot;
  return (
    <Column gap="sm">
      <Text strong>
        {dotted(
          t.terms.shapes[shape],
          format.measure('plotArea', sizeM2),
          describeReach(plot, locale),
        )}
      </Text>
      {slopeDeg ? <Text>{describeSlopeReach(plot, slopeDeg, locale)}</Text> : null}
      <Inline wrap>
        <Chip
          label={t.plots.pilotPlot}
          selected={isPilot}
          onPress={() => attempt(() => updatePlot(db, plot, { isPilot: !isPilot }))}
        />
        {treeCount === 0 && (
          <Chip
            label={t.plots.noTreesHere}
            selected={isEmpty}
            onPress={() => attempt(() => markPlotEmpty(db, plot, !isEmpty))}
          />
        )}
      </Inline>
    </Column>
  );
}
