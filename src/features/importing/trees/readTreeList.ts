import { rollup, sum } from 'd3-array';

import type { LatLon } from '@/core/geo/coordinates';
import type { Locale } from '@/core/i18n/locale';
import type { NumberRule, Reading } from '@/core/numbers/readNumber';
import { basalArea } from '@/forestry/tree';
import { LIMITS } from '@/model/limits';

import { pastLimit } from '../files/refusals';
import { FILE_LIMITS } from '../files/sheet';
import { eachListRow, type Remark } from '../tables/listRows';
import { measureReader, type Measure } from '../tables/measureReader';
import { forksByRepeating, joinStems, refuseRepeats } from './joinStems';
import { entryReader, type Entry } from './readEntries';
import { commonArea, placeReader } from './readPlaces';
import type { TreeLayout } from './treeLayout';
import type { ListedPlace, TreeList } from './treeList';

interface PlaceEntries extends Pick<ListedPlace, 'unit' | 'plot'> {
  entries: Entry[];
}

/** Unlike the code of an empty plot, which may stand alone in its row too. */
const FOOTNOTE = /^[`#*(]|:|( \S+){3}/;

function gatherEntries(
  layout: TreeLayout,
  locale: Locale,
): { places: PlaceEntries[]; all: Entry[]; passed: Remark[] } {
  const readPlace = placeReader(layout, locale);
  const readEntry = entryReader(layout, locale);
  const places = new Map<string, PlaceEntries>();
  const all: Entry[] = [];
  const { table, unit, plot, tree, names, sizes } = layout;
  const telling = [unit, plot, tree, names.species, sizes[0].column];

  const passed = eachListRow(table, { telling, footnote: FOOTNOTE }, locale, (cells, row) => {
    const entry = readEntry(cells, row);
    all.push(entry);
    const { value: name, error } = readPlace(cells);
    if (!name) {
      const stems = entry.dbhsCm.splice(0).map((dbhCm) => ({ text: error, dbhCm }));
      entry.refusals.push(...stems);
      return;
    }
    const key = `${name.unit}\n${name.plot}`;
    if (!places.has(key)) places.set(key, { ...name, entries: [] });
    places.get(key)!.entries.push(entry);
  });
  return { places: [...places.values()], all, passed };
}

function areaReader(
  measure: Measure | undefined,
  rule: NumberRule,
  locale: Locale,
): (entries: Entry[]) => Reading<number | null> {
  if (!measure) return () => ({ value: null });
  const read = measureReader(measure, rule, locale);
  return (entries) =>
    commonArea(
      entries.map(({ cells }) => read(cells[measure.column.index])),
      locale.t.importing.mixedPlotSizes(measure.column.name),
    );
}

/** The position that all of a plot's rows share. Undefined if they differ. */
function sharedPosition({ entries }: PlaceEntries): LatLon | null | undefined {
  const located = entries.filter(({ details }) => details.lat !== null);
  const { lat = null, lon = null } = located[0]?.details ?? {};
  if (lat === null || lon === null) return null;
  const agree = located.every(({ details }) => details.lat === lat && details.lon === lon);
  return agree ? { lat, lon } : undefined;
}

export function readTreeList(layout: TreeLayout, locale: Locale): TreeList {
  const { places, all, passed } = gatherEntries(layout, locale);
  if (sum(all, ({ dbhsCm, count }) => dbhsCm.length * count) > FILE_LIMITS.stems) {
    throw pastLimit('stems');
  }

  const unitArea = areaReader(layout.unitArea, { quantity: 'area', range: LIMITS.areaHa }, locale);
  const units = rollup(
    places,
    (own) => unitArea(own.flatMap(({ entries }) => entries)).value ?? null,
    ({ unit }) => unit,
  );

  const sizeRule = { quantity: 'plotArea', range: LIMITS.plotSizeM2 } as const;
  const plotSize = areaReader(layout.plotSize, sizeRule, locale);
  const sizes = places.map(({ entries }) => plotSize(entries));
  // Where no plot's trees differ in position, the coordinates are those of the plots.
  const shared = places.map(sharedPosition);
  const centres = shared.includes(undefined) ? [] : shared;
  const allowTwins = forksByRepeating(places.map(({ entries }) => entries));

  const listed = places.map(({ unit, plot, entries }, index): ListedPlace => {
    refuseRepeats(entries, allowTwins, locale);
    const trees = joinStems(entries, locale);
    // Several numbered rows with nothing on them are a form not filled in, not a plot with no trees.
    const unfilled = entries.filter(({ isVacant, label }) => isVacant && label !== '').length > 1;
    const isEmpty =
      plot !== '' &&
      !unfilled &&
      trees.length === 0 &&
      entries.every(({ isVacant, details, count }) => isVacant || details.dead || count === 0);
    if (isEmpty) entries.forEach((entry) => entry.isVacant && (entry.refusals = []));
    const sizeM2 = sizes[index]?.value ?? null;
    return { unit, plot, trees, isEmpty, sizeM2, centre: centres[index] ?? null };
  });

  const refusals = all.flatMap(({ row, refusals: own }) => own.map((one) => ({ row, ...one })));
  return {
    stemMeasure: layout.stemMeasure,
    heightKind: layout.heightKind,
    places: listed,
    units,
    hasPlots: layout.plot !== undefined,
    hasHeights: layout.height !== undefined,
    plotSizeProblem: sizes.find(({ error }) => error)?.error ?? null,
    rows: all.length,
    refused: refusals.map(({ row, text }) => ({ row, text })),
    refusedBasalAreaM2: sum(refusals, ({ dbhCm = 0 }) => basalArea(dbhCm)),
    changed: all
      .filter(({ dbhsCm }) => dbhsCm.length > 0)
      .flatMap(({ row, remarks }) => remarks.map((text) => ({ row, text }))),
    passed,
  };
}
