import { median, pairs, range } from 'd3-array';
import { toLatLon } from 'utm';

import { parseCoordinate, type Axis, type LatLon } from '@/core/geo/coordinates';
import { LIMITS, within, type Range } from '@/model/limits';

import { valueText, type Cell, type Row } from '../files/sheet';
import { readWritten } from '../tables/cellNumbers';
import type { Column } from '../tables/Column';
import type { ColumnChooser } from '../tables/ColumnChooser';
import { TREE_WORDS } from './treeWords';

export interface PositionLayout {
  north: Column;
  east: Column;
  /** Null for degrees. Else the UTM zone, negative in the south, and 0 if it is not known. */
  zone: number | null;
}

const UTM_EASTINGS = { min: 100_000, max: 900_000 };
const UTM_NORTHINGS = { min: 0, max: 10_000_000 };
const UTM_ZONES = 60;

/** X and Y are as often metres within a plot. Degrees barely change from one tree to the next. */
function looksLikeDegrees(column: Column): boolean {
  const values = column.cells
    .slice(0, 200)
    .flatMap((cell) => readWritten(cell, null).readings[0] ?? []);
  const step = median(pairs(values), ([a, b]) => Math.abs(a - b)) ?? 0;
  const precise = values.some((value) => Number(value.toFixed(3)) !== value);
  return precise && step < 0.01 && within(column.quantile(0.5), LIMITS.lon);
}

const isEasting = (column: Column): boolean => within(column.quantile(0.5), UTM_EASTINGS);

export function layOutPosition(chooser: ColumnChooser): PositionLayout | undefined {
  const words = chooser.locale.t.importing;
  const [lat, lon, y, x] = (['lat', 'lon', 'north', 'east'] as const).map(
    (role) => chooser.named(TREE_WORDS[role])[0],
  );
  const onEarth = x && y && (isEasting(x) || [x, y].every(looksLikeDegrees));
  const guess = lat && lon ? [lat, lon] : onEarth ? [y, x] : [];
  const north = chooser.column(words.roles.north, guess[0]);
  const east = chooser.column(words.roles.east, guess[1]);
  if (!north || !east) return undefined;
  if (!isEasting(east)) return { north, east, zone: null };

  const zones = range(1, UTM_ZONES + 1).flatMap((number) => [
    { value: number, label: words.zoneNorth(number) },
    { value: -number, label: words.zoneSouth(number) },
  ]);
  const zone = chooser.about(east, {
    label: words.zone,
    options: [{ value: 0, label: words.zoneUnknown }, ...zones],
    guess: 0,
    question: words.questions.zone,
  });
  return { north, east, zone };
}

const numberIn = (cell: Cell, limits: Range): number | undefined =>
  readWritten(cell, null).readings.findLast((value) => within(value, limits));

const degreesIn = (cell: Cell, axis: Axis): number | undefined =>
  numberIn(cell, LIMITS[axis]) ?? parseCoordinate(valueText(cell), axis).value;

/** A row's position in degrees. Null where it has none, or none that can be read. */
export function positionIn(row: Row, { north, east, zone }: PositionLayout): LatLon | null {
  const [y, x] = [row[north.index], row[east.index]];
  if (zone === null) {
    const [lat, lon] = [degreesIn(y, 'lat'), degreesIn(x, 'lon')];
    // Receivers write 0, 0 when they have no fix.
    return lat === undefined || lon === undefined || (lat === 0 && lon === 0) ? null : { lat, lon };
  }
  const [northing, easting] = [numberIn(y, UTM_NORTHINGS), numberIn(x, UTM_EASTINGS)];
  if (zone === 0 || northing === undefined || easting === undefined) return null;
  const { latitude, longitude } = toLatLon(easting, northing, Math.abs(zone), undefined, zone > 0);
  const onEarth = within(latitude, LIMITS.lat) && within(longitude, LIMITS.lon);
  return onEarth ? { lat: latitude, lon: longitude } : null;
}
