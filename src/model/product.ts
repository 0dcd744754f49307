import * as v from 'valibot';

import { idField, nameField, orderField, ranged } from './fields';
import { LIMITS } from './limits';

export const MAX_LOG_LENGTHS = 30;

export const productSchema = v.object({
  id: idField,
  name: nameField,
  minSmallEndCm: ranged(LIMITS.minSmallEndCm),
  lengthsM: v.pipe(v.array(ranged(LIMITS.logLengthM)), v.nonEmpty(), v.maxLength(MAX_LOG_LENGTHS)),
  /** The lowest is cut first. */
  priority: orderField,
});
export type Product = v.InferOutput<typeof productSchema>;

/** What a new install has, named in the user's language. */
export const starterProducts = (
  names: Record<'sawlog' | 'pulpwood', string>,
): Omit<Product, 'id'>[] => [
  { name: names.sawlog, minSmallEndCm: 20, lengthsM: [4], priority: 0 },
  { name: names.pulpwood, minSmallEndCm: 8, lengthsM: [2.4], priority: 1 },
];
