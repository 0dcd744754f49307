import * as v from 'valibot';

import { LIMITS, TEXT_LIMITS, type Range } from './limits';

export const ranged = ({ min, max }: Range): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const idField = v.pipe(v.string(), v.uuid());
/** A built-in species has a readable id made from its name; every other record has a uuid. */
export const speciesIdField = v.pipe(v.string(), v.nonEmpty(), v.maxLength(TEXT_LIMITS.id));
export const labelField = v.pipe(v.string(), v.maxLength(TEXT_LIMITS.name));
export const nameField = v.pipe(labelField, v.nonEmpty());
export const notesField = v.pipe(v.string(), v.maxLength(TEXT_LIMITS.notes));
/** In UTC, so that times sort as text. */
export const timeField = v.pipe(v.string(), v.isoTimestamp(), v.regex(/T.*Z$/));
export const orderField = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** WGS 84 degrees. A record that was never located has nulls, not 0, 0. */
export const positionFields = {
  lat: v.nullable(ranged(LIMITS.lat)),
  lon: v.nullable(ranged(LIMITS.lon)),
  accuracyM: v.nullable(ranged(LIMITS.accuracyM)),
};

export interface Position {
  lat: number;
  lon: number;
  /** Null when the coordinates were typed. */
  accuracyM: number | null;
}

export const NO_POSITION = { lat: null, lon: null, accuracyM: null } as const;
