import { mean } from 'd3-array';

import type { Locale } from '@/core/i18n/locale';
import { LIMITS, TEXT_LIMITS, within } from '@/model/limits';
import { nameKey } from '@/workflows/species/spelling';

import type { Row } from '../files/sheet';
import { partsOf } from '../tables/cellNumbers';
import { labelIn, textIn } from '../tables/Column';
import { spillsOver } from '../tables/listRows';
import { measureReader, type CellReading } from '../tables/measureReader';
import { remembering } from '../tables/remembering';
import { speciesIn } from '../tables/speciesColumns';
import { detailReader } from './readDetails';
import type { TreeLayout } from './treeLayout';
import type { SpeciesNames, StemDetails } from './treeList';
import { CELL_WORDS } from './treeWords';

/** What one row says, before it is set beside the others of its plot. */
export interface Entry {
  row: number;
  cells: Row;
  label: string;
  stem: number | null;
  names: SpeciesNames;
  /** The DBH of each stem that can be taken. */
  dbhsCm: number[];
  /** How many like trees it stands for. */
  count: number;
  details: StemDetails;
  /** Why the row, or a stem of it, cannot be taken. */
  refusals: { text: string; dbhCm?: number }[];
  /** What is to be said about it if it is taken. */
  remarks: string[];
  /** It describes no tree at all, as the one row of an empty plot does. */
  isVacant: boolean;
}

const TREES_TO_A_ROW = {
  quantity: 'count',
  range: { min: 0, max: 10_000 },
  integer: true,
} as const;

export function entryReader(
  layout: TreeLayout,
  locale: Locale,
): (cells: Row, row: number) => Entry {
  const words = locale.t.importing.remarks;
  const readDetails = detailReader(layout, locale);
  const sizeRule = { quantity: layout.stemMeasure, range: LIMITS.dbhCm };
  const sizeReaders = layout.sizes.map((measure) => {
    const read = measureReader(measure, sizeRule, locale);
    return (cells: Row): CellReading[] => partsOf(cells[measure.column.index]).map(read);
  });
  const noSize = words.noValue(layout.sizes[0].column.name);
  const readCount = layout.count && measureReader({ column: layout.count }, TREES_TO_A_ROW, locale);

  // "Morta" and "no trees" are often written where the species would be.
  const readNames = remembering((lines: string) => {
    const all = lines.split('\n').filter((name) => name && !CELL_WORDS.noTree.test(nameKey(name)));
    const names = all.filter((name) => !CELL_WORDS.dead.test(nameKey(name)));
    const tooLong = names.some(({ length }) => length > TEXT_LIMITS.name);
    return { names, tooLong, dead: names.length < all.length };
  });

  return (cells, row) => {
    const { commonName, speciesCode } = layout.names;
    const { names, dead, tooLong } = readNames(
      `${speciesIn(cells, layout.names)}\n${textIn(cells, commonName)}\n${labelIn(cells, speciesCode)}`,
    );
    const remarks: string[] = [];
    const details = readDetails(cells, (text) => remarks.push(text));
    details.dead ||= dead;

    let dbhsCm: number[] = [];
    const refusals: Entry['refusals'] = [];
    for (const { value, error, outside } of sizeReaders.flatMap((read) => read(cells))) {
      if (value) dbhsCm.push(value);
      else if (error && outside !== 0) refusals.push({ text: error, dbhCm: outside });
    }
    if (layout.averaged && dbhsCm.length > 0) dbhsCm = refusals.length > 0 ? [] : [mean(dbhsCm)!];

    const isUnmeasured = dbhsCm.length + refusals.length === 0;
    const count = readCount?.(cells[layout.count!.index]);
    const problem =
      (spillsOver(cells, layout.table) && words.spillsOver) ||
      (isUnmeasured && noSize) ||
      count?.error ||
      (count?.value === 0 && words.noneCounted) ||
      (dbhsCm.length > LIMITS.stem.max && words.tooManyStems(LIMITS.stem.max)) ||
      (tooLong && words.nameTooLong(TEXT_LIMITS.name));
    const stem = Number(labelIn(cells, layout.stem));
    return {
      row,
      cells,
      label: labelIn(cells, layout.tree),
      stem:
        dbhsCm.length === 1 && Number.isInteger(stem) && within(stem, LIMITS.stem) ? stem : null,
      names,
      dbhsCm: problem ? [] : dbhsCm,
      count: count?.value ?? 1,
      details,
      refusals: problem ? [{ text: problem }] : refusals,
      remarks,
      isVacant: isUnmeasured && names.length === 0 && !details.dead && details.heightM === null,
    };
  };
}
