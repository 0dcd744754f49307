import type { ReactElement } from 'react';

import { writeEstimate, type Basis } from '@/core/i18n/figures';
import { useLocale } from '@/core/i18n/useLocale';
import type { Estimate } from '@/forestry/estimates';
import type { Measure } from '@/forestry/summary';

import { Table, type TableColumn } from './Table';

interface EstimateRow {
  name: string;
  measure: Measure;
  estimate: Estimate | null;
}

interface EstimateTableProps {
  label: string;
  heading: string;
  rows: EstimateRow[];
}

/** Figures per hectare and in total, each with its ±. */
export function EstimateTable({ label, heading, rows }: EstimateTableProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const column = (basis: Basis, title: string): TableColumn<EstimateRow> => ({
    title,
    cell: ({ estimate, measure }) => writeEstimate(estimate, measure, basis, locale).measure,
    note: ({ estimate, measure }) => writeEstimate(estimate, measure, basis, locale).error,
  });
  const percent = ({ estimate }: EstimateRow): string | undefined =>
    estimate?.error?.df ? `±\u00a0${format.measure('percent', estimate.error.pct)}` : undefined;
  return (
    <Table
      label={label}
      rows={rows}
      columns={[
        { title: heading, width: 84, cell: ({ name }) => name, note: percent },
        column('perHa', t.terms.perArea[format.system]),
        column('total', t.terms.total),
      ]}
    />
  );
}
