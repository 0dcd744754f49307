import { eq } from 'drizzle-orm';

import type { Photo, PhotoOwner } from '@/model/place';

import type { Database, Sql } from './database';
import { editProject } from './editProject';
import { photos } from './schema';

export type StoredPhoto = typeof photos.$inferSelect;
export type PhotoLine = Pick<StoredPhoto, 'id' | 'localPath' | 'lat' | 'lon' | 'positionFrom'>;

/** Newest first. Tree entry asks after every keystroke, so this goes without the query builder. */
export async function listPhotos(sql: Sql, owner: PhotoOwner): Promise<PhotoLine[]> {
  const rows = await sql.raw(
    `select id, local_path, lat, lon, position_from from photos
     where project_id = ? and owner_id = ? order by taken_at desc`,
    [owner.projectId, owner.ownerId],
  );
  return rows.map(
    ([id, localPath, lat, lon, positionFrom]) =>
      ({ id, localPath, lat, lon, positionFrom }) as PhotoLine,
  );
}

export async function readPhoto(sql: Sql, id: string): Promise<StoredPhoto | null> {
  const [photo] = await sql.select().from(photos).where(eq(photos.id, id));
  return photo ?? null;
}

export async function addPhoto(db: Database, photo: Photo, localPath: string): Promise<void> {
  await editProject(db, photo.projectId, (sql) =>
    sql.insert(photos).values({ ...photo, localPath }),
  );
}

export async function deletePhoto(db: Database, { id, projectId }: Photo): Promise<void> {
  await editProject(db, projectId, (sql) => sql.delete(photos).where(eq(photos.id, id)));
}
