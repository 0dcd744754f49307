import type { ReactElement } from 'react';

import { Card, Section } from '@/components/Card';
import { EstimateTable } from '@/components/EstimateTable';
import { Figure } from '@/components/Figure';
import { Inline } from '@/components/Flow';
import { ListRow, RowGroup } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { NO_FIGURE, writeEstimate } from '@/core/i18n/figures';
import { useLocale } from '@/core/i18n/useLocale';
import { MEASURES, type Measure, type Summary } from '@/forestry/summary';
import type { Project } from '@/model/project';

interface OverviewProps {
  summary: Summary;
  project: Project;
}

/** The two totals that a client asks for first, and whether the survey is precise enough. */
export function Headline({ summary, project }: OverviewProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const volume = writeEstimate(summary.volume, 'volume', 'total', locale);
  const co2e = writeEstimate(summary.co2e, 'co2e', 'total', locale);
  const error = format.measure('percent', summary.volume?.error?.pct ?? 0);
  const target = format.brief('percent', project.targetErrorPct);
  return (
    <Card>
      <Inline wrap top gap="lg">
        <Figure
          headline
          label={t.results.totalVolume[project.heightKind]}
          value={volume.measure}
          note={volume.errorInFull ?? t.results.withheld}
        />
        <Figure
          headline
          label={t.results.totalCo2e}
          value={co2e.measure}
          note={co2e.errorInFull ?? t.results.withheld}
        />
      </Inline>
      {summary.targetMet === true && (
        <Notice kind="success" text={t.results.targetMet(error, target)} />
      )}
      {summary.targetMet === false && (
        <Notice kind="warning" text={t.results.targetMissed(error, target)} />
      )}
    </Card>
  );
}

export function MeasureTable({ summary, project }: OverviewProps): ReactElement {
  const { t, format } = useLocale();
  const measures: readonly Measure[] =
    summary.deadStems > 0 ? [...MEASURES, 'deadTrees'] : MEASURES;
  const notes = [
    project.method === 'census'
      ? t.results.censusNote
      : t.results.errorNote(format.brief('percent', 100 * project.confidence)),
    project.heightKind === 'merchantable' ? t.results.fromBole : t.results.biomassNote,
  ];
  return (
    <Section
      title={t.results.figuresFor(format.brief('area', summary.areaHa))}
      note={notes.join(' ')}
    >
      <EstimateTable
        label={t.results.figures}
        heading={t.results.figure}
        rows={measures.map((measure) => ({
          name: t.terms.measures[measure],
          measure,
          estimate: summary[measure],
        }))}
      />
    </Section>
  );
}

export function StandFacts({ summary, project }: OverviewProps): ReactElement {
  const { t, format } = useLocale();
  const { quadraticMeanDbhCm, meanHeightM, estimatedHeights, liveStems, deadStems } = summary;
  return (
    <Section title={t.results.stand}>
      <RowGroup>
        <ListRow
          title={t.results.quadraticMeanDbh}
          value={
            quadraticMeanDbhCm === null ? NO_FIGURE : format.measure('diameter', quadraticMeanDbhCm)
          }
        />
        <ListRow
          title={t.results.meanHeight[project.heightKind]}
          detail={estimatedHeights > 0 && t.results.estimatedHeights(estimatedHeights)}
          value={meanHeightM === null ? NO_FIGURE : format.measure('height', meanHeightM)}
        />
        <ListRow
          title={t.results.liveStems}
          detail={deadStems > 0 && t.results.andDead(deadStems)}
          value={format.number(liveStems)}
        />
        {project.method === 'plots' && (
          <ListRow
            title={t.results.plotsMeasured}
            detail={t.results.intensity(
              format.brief('percent', (100 * summary.sampledHa) / summary.areaHa, 3),
            )}
            value={format.number(summary.plotCount)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
