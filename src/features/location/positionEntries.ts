import { readCoordinate, writeCoordinate, type Axis } from '@/core/geo/coordinates';
import type { Position } from '@/model/fields';
import { choiceEntry, type Entry } from '@/workflows/forms/entries';
import type { ValuesOf } from '@/workflows/forms/useEntryForm';

/** Half of the last digit shown, and a little. */
const ROUNDING_DEG = 0.51e-6;

/** `source` is the stored or captured position that the two fields were filled from. */
export type PositionEntries = Record<Axis, Entry<string, number>> &
  Record<'source', Entry<Position | null, Position | null>>;

export function positionEntries(initial: Position | null): PositionEntries {
  const coordinate = (axis: Axis): Entry<string, number> => ({
    start: ({ format }) => (initial ? writeCoordinate(initial[axis], format) : ''),
    read: (text, locale) => readCoordinate(text, axis, locale),
  });
  return { lat: coordinate('lat'), lon: coordinate('lon'), source: choiceEntry(initial) };
}

/** Fields left as they were filled keep their source's digits and accuracy. Typed ones have no accuracy. */
export function positionFrom({ lat, lon, source }: ValuesOf<PositionEntries>): Position {
  const untouched =
    source && Math.max(Math.abs(source.lat - lat), Math.abs(source.lon - lon)) < ROUNDING_DEG;
  return untouched ? source : { lat, lon, accuracyM: null };
}
