import { sort } from 'd3-array';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Badge } from '@/components/Chip';
import { Figure } from '@/components/Figure';
import { Inline } from '@/components/Flow';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { TaskControls } from '@/components/Progress';
import { Body, Footer, Screen } from '@/components/Screen';
import { SpeciesName } from '@/components/species/SpeciesName';
import { useLocale } from '@/core/i18n/useLocale';
import { useDatabase } from '@/workflows/useDatabase';
import { useTask } from '@/workflows/useTask';

import { planImport, type ImportPlan, type ImportRequest } from '../plan/planImport';
import { DestinationFields } from './DestinationFields';
import { CountedRows, RemarkList } from './CountedRows';

interface TreePreviewProps {
  fileName: string;
  plan: ImportPlan;
  onPlan: (plan: ImportPlan) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function TreePreview({
  fileName,
  plan,
  onPlan,
  onBack,
  onContinue,
}: TreePreviewProps): ReactElement {
  const locale = useLocale();
  const words = locale.t.importing;
  const db = useDatabase();
  const task = useTask();
  const { list } = plan.request;
  const addsEmptyPlot = plan.units.some(({ places }) =>
    places.some(({ isEmpty, existing }) => isEmpty && !existing?.measuredAt),
  );
  const addsNothing = plan.totals.stems === 0 && !addsEmptyPlot;

  const replan = (request: ImportRequest): void =>
    task.start(async (report) => {
      await report({ label: words.reading, fraction: 0.2 });
      const next = await planImport(db, request, locale);
      await report({ label: words.reading, fraction: 1 });
      onPlan(next);
    });

  return (
    <Screen title={words.previewTitle} subtitle={fileName} onBack={onBack}>
      <Body>
        <Totals plan={plan} />
        <DestinationFields plan={plan} onChange={replan} />
        <RemarkList title={words.refused} remarks={plan.refused} />
        <RemarkList title={words.changed} remarks={list.changed} />
        <RemarkList title={words.passed} remarks={list.passed} />
        <SpeciesMatches plan={plan} />
      </Body>
      <Footer>
        {addsNothing && <Notice text={words.nothingToImport} />}
        <TaskControls task={task}>
          <Button label={words.next} disabled={addsNothing} onPress={onContinue} />
        </TaskControls>
      </Footer>
    </Screen>
  );
}

function Totals({ plan }: { plan: ImportPlan }): ReactElement {
  const { t, format } = useLocale();
  const words = t.importing;
  const { stems, deadStems, basalAreaM2, dbhSumCm } = plan.totals;
  const plots = plan.units.flatMap(({ places }) => places);
  const empty = plots.filter(({ isEmpty }) => isEmpty).length;
  return (
    <Card>
      <Figure
        headline
        label={t.terms.measures.basalArea}
        value={format.measure('basalArea', basalAreaM2)}
        note={deadStems > 0 ? words.liveAndDead : undefined}
      />
      <Inline wrap top gap="md">
        <Figure label={words.rows} value={format.number(plan.request.list.rows)} />
        <Figure
          label={words.meanDbh}
          value={stems > 0 ? format.measure('diameter', dbhSumCm / stems) : '–'}
        />
        <Figure
          label={words.stemsTaken}
          value={format.number(stems)}
          note={deadStems > 0 ? words.deadCount(deadStems) : undefined}
        />
        <Figure
          label={words.refused}
          value={format.number(plan.refused.length)}
          note={
            plan.refused.length > 0
              ? format.measure('basalArea', plan.refusedBasalAreaM2)
              : undefined
          }
        />
        <Figure label={words.units} value={format.number(plan.units.length)} />
        {plan.method === 'plots' && (
          <Figure
            label={words.plots}
            value={format.number(plots.length)}
            note={empty > 0 ? words.emptyCount(empty) : undefined}
          />
        )}
      </Inline>
    </Card>
  );
}

function SpeciesMatches({ plan }: { plan: ImportPlan }): ReactElement {
  const { t, format } = useLocale();
  const words = t.importing;
  const matches = sort(
    plan.species.values(),
    ({ species }) => species.kind !== 'field',
    ({ stems }) => -stems,
  );
  const note = matches[0]?.species.kind === 'field' ? words.fieldNamesNote : undefined;
  return (
    <CountedRows title={words.species} items={matches} note={note}>
      {({ name, species, stems }, index) => (
        <ListRow
          key={index}
          title={<SpeciesName species={species} />}
          marks={species.kind === 'field' && <Badge label={words.fieldName} tone="warning" />}
          detail={name !== '' && name !== species.scientific && words.inFile(name)}
          value={format.number(stems)}
        />
      )}
    </CountedRows>
  );
}
