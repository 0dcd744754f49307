import * as v from 'valibot';

import { labelField, nameField, orderField, ranged, speciesIdField } from './fields';
import { LIMITS } from './limits';

/** Where a coefficient came from. */
const originSchema = v.object({
  /**
   * `species` to `overall`: the taxon that the catalog's figure describes. `default`: the app's
   * value for unknown trees. `user`: typed for an own species. `project`: overridden in one project.
   */
  level: v.picklist([
    'species',
    'genus',
    'family',
    'group',
    'overall',
    'default',
    'user',
    'project',
  ]),
  /** Keys of the citations behind the figure. */
  sources: v.pipe(v.array(labelField), v.maxLength(20)),
  sampleSize: v.nullable(orderField),
  /** Computed from the sources, as opposed to published in them. */
  derived: v.boolean(),
});
export type Origin = v.InferOutput<typeof originSchema>;

const taperCoefficient = v.nullable(ranged(LIMITS.taperCoefficient));

/** A species as the catalog gives it, as the user keeps it, and as a project holds its copy. */
export const speciesSchema = v.object({
  id: speciesIdField,
  /** `field`: a name given in the forest to a tree not identified yet; it lives in one project. */
  kind: v.picklist(['builtIn', 'own', 'field', 'unidentified']),
  scientific: nameField,
  common: labelField,
  family: labelField,
  code: labelField,
  densityTm3: ranged(LIMITS.densityTm3),
  bef: ranged(LIMITS.bef),
  /** Null: the project's form factor applies. */
  formFactor: v.nullable(ranged(LIMITS.formFactor)),
  taperB1: taperCoefficient,
  taperB2: taperCoefficient,
  taperB3: taperCoefficient,
  origins: v.object({
    density: originSchema,
    bef: originSchema,
    formFactor: v.nullable(originSchema),
    taper: v.nullable(originSchema),
  }),
});
export type Species = v.InferOutput<typeof speciesSchema>;

/** The origin of a value that no publication stands behind. */
export const unsourced = (level: 'default' | 'user' | 'project'): Origin => ({
  level,
  sources: [],
  sampleSize: null,
  derived: false,
});

export const UNIDENTIFIED: Species = {
  id: 'unidentified',
  kind: 'unidentified',
  scientific: 'Unidentified',
  common: '',
  family: '',
  code: '',
  densityTm3: 0.5,
  bef: 1.3,
  formFactor: null,
  taperB1: null,
  taperB2: null,
  taperB3: null,
  origins: {
    density: unsourced('default'),
    bef: unsourced('default'),
    formFactor: null,
    taper: null,
  },
};
