import { group } from 'd3-array';

import type { Locale } from '@/core/i18n/locale';
import { Refusal } from '@/core/Refusal';
import { LIMITS } from '@/model/limits';
import type { PickedFile } from '@/services/transfer/types';

import { openSpreadsheet } from '../openSpreadsheet';
import { labelIn } from '../tables/Column';
import { interpret } from '../tables/ColumnChooser';
import { CONVERSIONS } from '../tables/fileUnits';
import type { ListKind } from '../tables/findHeader';
import { measureReader } from '../tables/measureReader';
import { commonArea } from './readPlaces';
import { TREE_WORDS } from './treeWords';

const { unit, unitArea } = TREE_WORDS;
const AREA_LIST: ListKind = {
  vocabulary: { unit, unitArea },
  essential: ['unit', 'unitArea'],
  sheetName: ({ workbook }) => workbook.sheets.units,
};

/** The areas that a table of units gives to these ones, in hectares, and the unit that it is read in. */
export async function readAreaList(
  file: Omit<PickedFile, 'uri'>,
  unitNames: readonly string[],
  locale: Locale,
): Promise<{ areasHa: Map<string, number>; readIn: string }> {
  const { sheets } = await openSpreadsheet(file, AREA_LIST);
  const wanted = new Map(unitNames.map((name) => [name.toLowerCase(), name]));
  const notFound = new Refusal('noAreas', ({ t }) => t.importing.noAreasFound);

  const { layout } = interpret(sheets, AREA_LIST, { answers: {}, locale }, (chooser) => {
    const { columns, rows } = chooser.table;
    const names = chooser.named(unit)[0] ?? columns[0];
    const others = columns.filter((column) => column !== names && column.isNumeric);
    const areas = chooser.named(unitArea)[0] ?? (others.length === 1 ? others[0] : undefined);
    if (!areas) throw notFound;
    const guess = locale.format.system === 'us' ? 'ac' : 'ha';
    return {
      rows,
      names,
      areas: chooser.measure(areas, CONVERSIONS.area, { guess, doubtful: false }),
    };
  });
  if (!layout) throw notFound;

  const read = measureReader(layout.areas, { quantity: 'area', range: LIMITS.areaHa }, locale);
  const areasHa = new Map<string, number>();
  for (const [label, rows] of group(layout.rows, (row) =>
    labelIn(row, layout.names).toLowerCase(),
  )) {
    const name = wanted.get(label);
    const { value } = commonArea(
      rows.map((row) => read(row[layout.areas.column.index])),
      '',
    );
    if (name && value) areasHa.set(name, value);
  }
  if (areasHa.size === 0) throw notFound;
  return { areasHa, readIn: layout.areas.unit! };
}
