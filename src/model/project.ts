import * as v from 'valibot';

import {
  idField,
  labelField,
  nameField,
  notesField,
  orderField,
  positionFields,
  ranged,
  timeField,
} from './fields';
import { LIMITS, TEXT_LIMITS } from './limits';

export const CONFIDENCE_LEVELS = [0.9, 0.95, 0.99] as const;
const plotShape = v.picklist(['circular', 'square']);

export const projectSchema = v.object({
  id: idField,
  name: nameField,
  areaHa: ranged(LIMITS.areaHa),
  method: v.picklist(['plots', 'census']),
  plotShape,
  plotSizeM2: ranged(LIMITS.plotSizeM2),
  /** What the tape reads. Trees store DBH either way. */
  stemMeasure: v.picklist(['diameter', 'girth']),
  /** What `Tree.heightM` holds. */
  heightKind: v.picklist(['total', 'merchantable']),
  formFactor: ranged(LIMITS.formFactor),
  /** The project's form factor applies to every species. */
  fixedFormFactor: v.boolean(),
  carbonFraction: ranged(LIMITS.carbonFraction),
  targetErrorPct: ranged(LIMITS.targetErrorPct),
  confidence: v.picklist(CONFIDENCE_LEVELS),
  createdAt: timeField,
  updatedAt: timeField,
});
export type Project = v.InferOutput<typeof projectSchema>;
export type ProjectSettings = Omit<Project, 'id' | 'createdAt' | 'updatedAt'>;
export type SyncState = 'local' | 'backedUp' | 'dirty';

export const PROJECT_DEFAULTS: Omit<ProjectSettings, 'name' | 'areaHa'> = {
  method: 'plots',
  plotShape: 'circular',
  plotSizeM2: 500,
  stemMeasure: 'diameter',
  heightKind: 'total',
  formFactor: 0.5,
  fixedFormFactor: false,
  carbonFraction: 0.47,
  targetErrorPct: 10,
  confidence: 0.95,
};

/** The form factor offered for each kind of height. */
export const OFFERED_FORM_FACTOR = {
  total: PROJECT_DEFAULTS.formFactor,
  merchantable: 0.7,
} as const;

export const unitSchema = v.object({
  id: idField,
  projectId: idField,
  name: nameField,
  /** Null: the unit covers whatever the others leave. At most one unit of a project does. */
  areaHa: v.nullable(ranged(LIMITS.areaHa)),
  type: v.picklist(['stratum', 'cuttingUnit']),
  position: orderField,
});
export type Unit = v.InferOutput<typeof unitSchema>;

export const UNIT_TYPE = { plots: 'stratum', census: 'cuttingUnit' } as const;

export const plotSchema = v.object({
  id: idField,
  projectId: idField,
  unitId: idField,
  code: nameField,
  shape: plotShape,
  /** Horizontal area. */
  sizeM2: ranged(LIMITS.plotSizeM2),
  slopeDeg: v.nullable(ranged(LIMITS.slopeDeg)),
  ...positionFields,
  isPilot: v.boolean(),
  /** Marked "No trees here"; any tree overrides it. A plot with neither is only planned. */
  isEmpty: v.boolean(),
  measuredAt: v.nullable(timeField),
  position: orderField,
});
export type Plot = v.InferOutput<typeof plotSchema>;

/** A pilot volume typed into Pre-sampling, from a plot measured outside the project. */
export const pilotValueSchema = v.object({
  id: idField,
  projectId: idField,
  volumeM3Ha: ranged(LIMITS.pilotVolumeM3Ha),
  position: orderField,
});
export type PilotValue = v.InferOutput<typeof pilotValueSchema>;

export const reportDetailsSchema = v.object({
  client: labelField,
  location: labelField,
  author: labelField,
  organisation: labelField,
  remarks: notesField,
  logo: v.nullable(
    v.pipe(
      v.string(),
      v.maxLength(TEXT_LIMITS.logo),
      v.regex(/^data:image\/(png|jpeg);base64,[A-Za-z0-9+/]+=*$/),
    ),
  ),
});
export type ReportDetails = v.InferOutput<typeof reportDetailsSchema>;
