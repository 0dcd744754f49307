import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { PickerField } from '@/components/fields/PickerField';
import { Halves } from '@/components/Flow';
import { Loaded, Spinner } from '@/components/Loaded';
import { Body } from '@/components/Screen';
import type { Basis } from '@/core/i18n/figures';
import { useLocale } from '@/core/i18n/useLocale';
import { selectUnits, type Results } from '@/forestry/results';
import { useResults } from '@/workflows/results';

import { Headline, MeasureTable, StandFacts } from './Overview';
import { PlotTable, UnitTable } from './PlaceTables';
import { AttentionNotices, CoverageNotices } from './ResultNotices';
import { DiameterSection, QualityTable, SpeciesTable } from './StandTables';

interface ResultsPageProps {
  projectId: string;
  /** What other features add for the units on show, such as volume by product. */
  extras: (results: Results) => ReactNode;
}

export function ResultsPage({ projectId, extras }: ResultsPageProps): ReactElement {
  const query = useResults(projectId);
  // Figures from before the last edit must not pass for the current ones.
  if (query.isFetching) return <Spinner />;
  return (
    <Loaded query={query}>{(results) => <ResultsBody whole={results} extras={extras} />}</Loaded>
  );
}

function ResultsBody({
  whole,
  extras,
}: { whole: Results } & Pick<ResultsPageProps, 'extras'>): ReactElement {
  const { t } = useLocale();
  const [chosenId, setChosenId] = useState('');
  // The headline figures are painted first, and the tables beneath them straight after.
  const belowFold = useDeferredValue(true, false);
  const measured = whole.units.filter(({ summary }) => summary).map(({ unit }) => unit);
  const unitId = measured.find(({ id }) => id === chosenId)?.id ?? '';
  const results = unitId === '' ? whole : selectUnits(whole, [unitId]);
  const { overall } = results;
  const { project } = whole.inventory;

  if (!overall) {
    return (
      <EmptyState
        drawing="chart"
        title={t.results.emptyTitle}
        text={t.results.emptyText[project.method]}
      >
        <AttentionNotices results={results} />
      </EmptyState>
    );
  }
  return (
    <Body wide>
      {measured.length > 1 && (
        <PickerField
          hideLabel
          label={t.results.scope}
          options={[
            { value: '', label: t.results.wholeProject },
            ...measured.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={unitId}
          onChange={setChosenId}
        />
      )}
      <AttentionNotices results={results} />
      <Headline summary={overall} project={project} />
      <CoverageNotices results={results} whole={unitId === ''} />
      <Halves
        first={<MeasureTable summary={overall} project={project} />}
        second={
          <>
            {extras(results)}
            <StandFacts summary={overall} project={project} />
          </>
        }
      />
      {belowFold && <Breakdowns results={results} />}
    </Body>
  );
}

function Breakdowns({ results }: { results: Results }): ReactElement {
  const { t, format } = useLocale();
  const [basis, setBasis] = useState<Basis>('perHa');
  return (
    <>
      <ChoiceField
        label={t.results.basis}
        options={[
          { value: 'perHa', label: t.terms.perArea[format.system] },
          { value: 'total', label: t.terms.total },
        ]}
        value={basis}
        onChange={setBasis}
      />
      {results.units.length > 1 && <UnitTable results={results} basis={basis} />}
      {Boolean(results.overall?.liveStems) && (
        <>
          <DiameterSection results={results} basis={basis} />
          <SpeciesTable results={results} basis={basis} />
          <QualityTable results={results} basis={basis} />
        </>
      )}
      {results.inventory.project.method === 'plots' && <PlotTable results={results} />}
    </>
  );
}
