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
