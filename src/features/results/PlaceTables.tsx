import type { ReactElement } from 'react';

import { Section } from '@/components/Card';
import { Table, type TableColumn } from '@/components/Table';
import { writeEstimate } from '@/core/i18n/figures';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { plotResults } from '@/forestry/plotResults';
import type { Summary } from '@/forestry/summary';

import { amountColumns, measureHeading, TABLE_MEASURES, type TableProps } from './columns';

interface UnitLine {
  name: string;
  summary: Summary;
}

export function UnitTable({ results, basis }: TableProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { units, overall, inventory } = results;
  const title = t.results.byUnit[inventory.project.method];
  const figures = TABLE_MEASURES.map((measure): TableColumn<UnitLine> => ({
    ...measureHeading(measure, basis, locale),
    cell: ({ summary }) => writeEstimate(summary[measure], measure, basis, locale).value,
    note: ({ summary }) => writeEstimate(summary[measure], measure, basis, locale).error,
  }));
  const extent = ({ summary: { areaHa, plotCount } }: UnitLine): string =>
    dotted(format.brief('area', areaHa), plotCount > 0 && t.terms.plotCount(plotCount));
  return (
    <Section title={title}>
      <Table<UnitLine>
        label={title}
        rows={units.flatMap(({ unit, summary }) => (summary ? [{ name: unit.name, summary }] : []))}
        total={overall ? { name: t.terms.project, summary: overall } : undefined}
        columns={[{ title: t.terms.unit, cell: ({ name }) => name, note: extent }, ...figures]}
      />
    </Section>
  );
}

export function PlotTable({ results }: Pick<TableProps, 'results'>): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const rows = plotResults(results).filter(({ perHa }) => perHa);
  return (
    <Section title={t.results.byPlot}>
      <Table
        label={t.results.byPlot}
        rows={rows}
        columns={[
          {
            title: t.terms.plot,
            cell: ({ plot }) => plot.code,
            note: ({ unit }) => (results.units.length > 1 ? unit.name : undefined),
          },
          ...amountColumns(rows, ({ perHa }) => perHa, 'perHa', locale),
        ]}
      />
    </Section>
  );
}
