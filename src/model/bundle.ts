/** A whole project as JSON: what a project file holds and a backup sends. */
import * as v from 'valibot';

import { orderField, timeField } from './fields';
import { TEXT_LIMITS } from './limits';
import { fieldPointSchema, photoSchema } from './place';
import { productSchema } from './product';
import {
  pilotValueSchema,
  plotSchema,
  projectSchema,
  reportDetailsSchema,
  unitSchema,
} from './project';
import type { ProjectData } from './projectData';
import { speciesSchema } from './species';
import { taperPointSchema, treeSchema, type Tree } from './tree';

export const FORMAT_VERSION = 1;

/** `jsonBytes` stays below the longest string that a phone's engine can hold. */
export const BUNDLE_LIMITS = { trees: 500_000, photos: 50_000, jsonBytes: 250_000_000 } as const;

const versionField = v.pipe(v.string(), v.nonEmpty(), v.maxLength(TEXT_LIMITS.id));
export const backupRecordSchema = v.object({
  id: versionField,
  uploadedAt: timeField,
  sizeBytes: orderField,
  formatVersion: orderField,
});

export interface Bundle extends ProjectData {
  /** The backup version that these contents descend from. */
  baseVersion: string | null;
  /** The last backup made of them. */
  backupRecord: v.InferOutput<typeof backupRecordSchema> | null;
}

/** Written for other programs. The app cuts logs afresh from the taper points, and reads none. */
export interface BundleLog {
  id: string;
  treeId: string;
  productId: string;
  startM: number;
  lengthM: number;
  smallEndCm: number;
  volumeM3: number;
}

type TreeField = Exclude<keyof Tree, 'projectId'>;
const { projectId: _, ...treeEntries } = treeSchema.entries;
export const TREE_FIELDS = Object.keys(treeEntries) as TreeField[];

const byTreeField = (value: (field: TreeField) => unknown): Record<string, unknown> =>
  Object.fromEntries(TREE_FIELDS.map((field) => [field, value(field)]));

/** Records leave out the project's id. Trees are one array per field, which halves the text. */
export const bundleJsonSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  project: projectSchema,
  baseVersion: v.nullable(versionField),
  backupRecord: v.nullable(backupRecordSchema),
  reportDetails: v.nullable(reportDetailsSchema),
  species: v.array(speciesSchema),
  products: v.array(productSchema),
  units: v.pipe(v.array(v.omit(unitSchema, ['projectId'])), v.nonEmpty()),
  plots: v.array(v.omit(plotSchema, ['projectId'])),
  pilotValues: v.array(v.omit(pilotValueSchema, ['projectId'])),
  points: v.array(v.omit(fieldPointSchema, ['projectId'])),
  photos: v.array(v.omit(photoSchema, ['projectId'])),
  taperPoints: v.array(v.omit(taperPointSchema, ['projectId'])),
  trees: v.object(
    byTreeField((field) => v.array(treeEntries[field])) as {
      [Field in TreeField]: v.GenericSchema<Tree[Field][]>;
    },
  ),
});
export type BundleJson = v.InferOutput<typeof bundleJsonSchema>;

const unowned = <Row extends { projectId: string }>(rows: Row[]): Omit<Row, 'projectId'>[] =>
  rows.map(({ projectId, ...rest }) => rest);

export function encodeBundle(bundle: Bundle, logs: readonly BundleLog[]): string {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    project: bundle.project,
    baseVersion: bundle.baseVersion,
    backupRecord: bundle.backupRecord,
    reportDetails: bundle.reportDetails,
    species: bundle.species,
    products: bundle.products,
    units: unowned(bundle.units),
    plots: unowned(bundle.plots),
    pilotValues: unowned(bundle.pilotValues),
    points: unowned(bundle.points),
    photos: unowned(bundle.photos),
    taperPoints: unowned(bundle.taperPoints),
    logs,
    trees: byTreeField((field) => bundle.trees.map((tree) => tree[field])) as BundleJson['trees'],
  } satisfies BundleJson & { logs: typeof logs });
}

export function bundleFrom({ formatVersion, trees, ...json }: BundleJson): Bundle {
  const projectId = json.project.id;
  const owned = <Row>(rows: Row[]): (Row & { projectId: string })[] =>
    rows.map((row) => ({ ...row, projectId }));
  return {
    ...json,
    units: owned(json.units),
    plots: owned(json.plots),
    pilotValues: owned(json.pilotValues),
    points: owned(json.points),
    photos: owned(json.photos),
    taperPoints: owned(json.taperPoints),
    trees: trees.id.map((id, i): Tree => ({
      id,
      projectId,
      unitId: trees.unitId[i]!,
      plotId: trees.plotId[i] ?? null,
      number: trees.number[i]!,
      stem: trees.stem[i]!,
      speciesId: trees.speciesId[i]!,
      dbhCm: trees.dbhCm[i] ?? null,
      heightM: trees.heightM[i] ?? null,
      merchHeightM: trees.merchHeightM[i] ?? null,
      quality: trees.quality[i] ?? null,
      dead: trees.dead[i]!,
      notes: trees.notes[i]!,
      lat: trees.lat[i] ?? null,
      lon: trees.lon[i] ?? null,
      accuracyM: trees.accuracyM[i] ?? null,
      draft: trees.draft[i] ?? null,
      updatedAt: trees.updatedAt[i]!,
    })),
  };
}
