import type { ReactElement } from 'react';

import { Card, Section } from '@/components/Card';
import { Chart } from '@/components/charts/Chart';
import { ClassWidthField } from '@/components/fields/ClassWidthField';
import { SpeciesName } from '@/components/species/SpeciesName';
import { Table, type TableColumn } from '@/components/Table';
import { diameterChart } from '@/core/charts/diameterChart';
import { writeClass, type Basis } from '@/core/i18n/figures';
import { useLocale } from '@/core/i18n/useLocale';
import {
  standByDiameter,
  standByQuality,
  standBySpecies,
  type StandRow,
} from '@/forestry/standTables';
import { useClassWidthCm } from '@/stores/settings';

import { amountColumns, type TableProps } from './columns';

interface StandTableProps<Row> {
  label: string;
  rows: Row[];
  group: TableColumn<Row>;
  basis: Basis;
}

function StandTable<Row extends StandRow>({
  label,
  rows,
  group,
  basis,
}: StandTableProps<Row>): ReactElement {
  const figures = amountColumns(rows, (row) => row[basis], basis, useLocale());
  return <Table label={label} rows={rows} columns={[group, ...figures]} />;
}

export function DiameterSection({ results, basis }: TableProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const rows = standByDiameter(results, useClassWidthCm());
  return (
    <Section title={t.results.byDiameter}>
      <Card>
        <Chart
          label={t.results.diameterChart}
          height={220}
          draw={(size) => diameterChart(rows, size, locale)}
        />
        <ClassWidthField />
      </Card>
      <StandTable
        label={t.results.byDiameter}
        rows={rows}
        basis={basis}
        group={{
          title: t.terms.dbh,
          unit: format.unit('diameter').symbol,
          width: 72,
          cell: (row) => writeClass(row, format),
        }}
      />
    </Section>
  );
}

export function SpeciesTable({ results, basis }: TableProps): ReactElement {
  const { t } = useLocale();
  const rows = standBySpecies(results);
  return (
    <Section title={t.results.bySpecies}>
      <StandTable
        label={t.results.bySpecies}
        rows={rows}
        basis={basis}
        group={{
          title: t.terms.species,
          width: 140,
          cell: ({ species }) => <SpeciesName species={species} variant="secondary" />,
        }}
      />
    </Section>
  );
}

export function QualityTable({ results, basis }: TableProps): ReactElement {
  const { t } = useLocale();
  const rows = standByQuality(results);
  return (
    <Section title={t.results.byQuality}>
      <StandTable
        label={t.results.byQuality}
        rows={rows}
        basis={basis}
        group={{
          title: t.terms.quality,
          cell: ({ quality }) => (quality === null ? t.terms.ungraded : t.terms.qualities[quality]),
        }}
      />
    </Section>
  );
}
