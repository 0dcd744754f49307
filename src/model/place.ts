import * as v from 'valibot';

import { idField, nameField, positionFields, ranged, timeField } from './fields';
import { LIMITS } from './limits';

export const fieldPointSchema = v.object({
  id: idField,
  projectId: idField,
  label: nameField,
  lat: ranged(LIMITS.lat),
  lon: ranged(LIMITS.lon),
  accuracyM: positionFields.accuracyM,
  createdAt: timeField,
});
export type FieldPoint = v.InferOutput<typeof fieldPointSchema>;

/** What travels with a photo. Its file's path and upload state stay on the device. */
export const photoSchema = v.object({
  id: idField,
  projectId: idField,
  ownerType: v.picklist(['project', 'plot', 'tree', 'point']),
  ownerId: idField,
  ...positionFields,
  /** A fix of its own, or the record whose position it took for want of one. */
  positionFrom: v.nullable(v.picklist(['gps', 'plot', 'tree', 'point'])),
  takenAt: timeField,
});
export type Photo = v.InferOutput<typeof photoSchema>;
export type PhotoOwner = Pick<Photo, 'projectId' | 'ownerType' | 'ownerId'>;
export type UploadState = 'pending' | 'uploaded' | 'failed';
