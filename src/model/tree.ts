import * as v from 'valibot';

import {
  idField,
  labelField,
  notesField,
  positionFields,
  ranged,
  speciesIdField,
  timeField,
} from './fields';
import { LIMITS } from './limits';

export const QUALITY_CLASSES = [1, 2, 3] as const;

/** Text typed into a field and not accepted yet, with the unit that the field showed. */
const typedText = v.optional(v.object({ text: labelField, unit: labelField }));
const draftSchema = v.object({
  number: typedText,
  dbhCm: typedText,
  heightM: typedText,
  merchHeightM: typedText,
});
export type TreeDraft = v.InferOutput<typeof draftSchema>;

/** One stem. Forks below breast height share a `number`. */
export const treeSchema = v.object({
  id: idField,
  projectId: idField,
  unitId: idField,
  /** Null in a census. */
  plotId: v.nullable(idField),
  number: v.pipe(ranged(LIMITS.treeNumber), v.integer()),
  stem: v.pipe(ranged(LIMITS.stem), v.integer()),
  speciesId: speciesIdField,
  /** Null makes the tree a draft, which is in no count or figure. */
  dbhCm: v.nullable(ranged(LIMITS.dbhCm)),
  /** The measured height, of the project's `heightKind`. Null: to be estimated. */
  heightM: v.nullable(ranged(LIMITS.heightM)),
  /** Used only where the project measures total heights. */
  merchHeightM: v.nullable(ranged(LIMITS.merchHeightM)),
  /** Null: not graded. */
  quality: v.nullable(v.picklist(QUALITY_CLASSES)),
  dead: v.boolean(),
  notes: notesField,
  ...positionFields,
  draft: v.nullable(draftSchema),
  updatedAt: timeField,
});
export type Tree = v.InferOutput<typeof treeSchema>;

/** Where trees are recorded: a plot, or in a census a cutting unit. */
export type TreePlace = Pick<Tree, 'projectId' | 'unitId' | 'plotId'>;

export const taperPointSchema = v.object({
  id: idField,
  projectId: idField,
  treeId: idField,
  heightM: ranged(LIMITS.taperHeightM),
  diameterCm: ranged(LIMITS.taperDiameterCm),
});
export type TaperPoint = v.InferOutput<typeof taperPointSchema>;
