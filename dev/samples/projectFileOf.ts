import type { Bundle } from '@/model/bundle';
import type { ProjectData } from '@/model/projectData';
import { writeProjectFile } from '@/workflows/projectFile/writeProjectFile';

/** A project file in memory. `pictures` holds the JPEG of each photo, by photo id. */
export async function projectFileOf(
  data: ProjectData | Bundle,
  pictures: ReadonlyMap<string, Uint8Array> = new Map(),
): Promise<Buffer> {
  const pieces: Uint8Array[] = [];
  await writeProjectFile(
    { baseVersion: null, backupRecord: null, ...data },
    {
      readPhoto: (id) => Promise.resolve(pictures.get(id) ?? null),
      append: (bytes) => Promise.resolve(void pieces.push(bytes)),
    },
  );
  return Buffer.concat(pieces);
}
