import type { Database } from '@/db/database';
import { stageFiles, unstageFiles } from '@/db/looseFiles';
import type { PhotoFiles } from '@/services/field/types';

const MOST_PATHS_AT_ONCE = 256;

/**
 * Writes photo files, each under a fresh path, for rows that are still to be inserted. Every path
 * is on record before its file exists, so a crash leaves no file that nothing knows of.
 */
export class PhotoStage {
  private readonly db: Database;
  private readonly files: Pick<PhotoFiles, 'write'>;
  private readonly paths: string[] = [];
  private used = 0;

  constructor(db: Database, files: Pick<PhotoFiles, 'write'>) {
    this.db = db;
    this.files = files;
  }

  /** Resolves to the path for the row's `localPath`. Not for use inside `db.read` or `db.write`. */
  async add(jpeg: Uint8Array): Promise<string> {
    while (this.used === this.paths.length) {
      // Paths are put on record in growing batches, which spares a large import a commit per photo.
      const length = Math.min(this.used + 1, MOST_PATHS_AT_ONCE);
      const more = Array.from({ length }, () => `${this.db.newId()}.jpg`);
      await stageFiles(this.db, more);
      this.paths.push(...more);
    }
    const path = this.paths[this.used++]!;
    await this.files.write(path, jpeg);
    return path;
  }

  /** Gives up the files that no row has taken. If even that fails, the next start removes them. */
  async close(): Promise<void> {
    if (this.paths.length > 0) await unstageFiles(this.db, this.paths).catch(() => undefined);
  }
}
