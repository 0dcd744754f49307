import { withUnit } from '@/core/i18n/figures';
import type { UnitResult } from '@/forestry/results';
import { productResults } from '@/forestry/taper/productResults';

import { captioned, note, type Block } from './blocks';
import { estimateTable, RESULT_KEYS, type EstimateRow } from './estimateTable';
import type { Source } from './source';
import { tableOf, type Table } from './table';

export const hasProducts = ({ results }: Source): boolean =>
  results.inventory.products.length > 0 && Boolean(results.overall?.liveStems);

/** Each product and then the waste, with no estimate where a tree needs a height. */
function productRows({ t, results }: Source, units: readonly UnitResult[]): EstimateRow[] {
  const found = productResults(results, units);
  return [...results.inventory.products, null].map((product, index) => ({
    name: product?.name ?? t.taper.waste,
    measure: 'volume',
    estimate: found?.[index]?.volume ?? null,
  }));
}

export function productTotals(source: Source): Block[] {
  const { t, format, results } = source;
  const table = estimateTable(source, productRows(source, results.units), t.taper.product);
  return [
    captioned(withUnit(t.taper.byProduct, 'volume', format), table.only(RESULT_KEYS)),
    note(results.overall?.volume ? t.taper.byProductNote : t.results.withheld),
  ];
}

/** One row for each product in each measured unit. */
export function unitProductTable(source: Source): Table {
  const { t, results, sampled } = source;
  const { volume } = t.terms.measures;
  const rows = results.units
    .filter(({ summary }) => summary)
    .flatMap((one) => productRows(source, [one]).map((row) => ({ ...row, unit: one.unit.name })));
  return tableOf(rows, {
    unit: [t.terms.unit, ({ unit }) => unit],
    product: [t.taper.product, ({ name }) => name],
    perHa: [volume, ({ estimate }) => estimate?.perHa, 'volumePerArea'],
    error: sampled && [`± ${volume}`, ({ estimate }) => estimate?.error?.perHa, 'volumePerArea'],
    total: [volume, ({ estimate }) => estimate?.total, 'volume'],
    totalError: sampled && [`± ${volume}`, ({ estimate }) => estimate?.error?.total, 'volume'],
    errorPct: sampled && [`± ${volume}`, ({ estimate }) => estimate?.error?.pct, 'percent'],
  });
}

/** The products in the order that they are cut. */
export function productRuleTable({ t, format, results }: Source): Table {
  const products = [...results.inventory.products].sort((a, b) => a.priority - b.priority);
  return tableOf(products, {
    product: [t.taper.product, ({ name }) => name],
    lengths: [
      t.workbook.logLengths,
      ({ lengthsM }) => lengthsM.map((length) => format.brief('length', length)).join('; '),
    ],
    smallEnd: [t.taper.minSmallEnd, ({ minSmallEndCm }) => minSmallEndCm, 'diameter'],
  });
}
