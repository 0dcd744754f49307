import { useEffect } from 'react';

import { useServices } from '@/services/useServices';
import { sweepPhotoFiles } from '@/workflows/photos/sweepPhotoFiles';
import { useDatabase } from '@/workflows/useDatabase';

/** Tree entry commits on every keystroke, so a sweep waits for a pause. */
const PAUSE_MS = 1000;

/** Removes the files of deleted photos, however they came to be deleted. */
export function PhotoSweeper(): null {
  const db = useDatabase();
  const { photoFiles } = useServices();
  useEffect(() => {
    // Whatever a failed sweep leaves stays listed for the next.
    const sweep = (withStaged: boolean): void =>
      void sweepPhotoFiles(db, photoFiles, { withStaged }).catch(() => undefined);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = db.onCommit(() => {
      clearTimeout(timer);
      timer = setTimeout(() => sweep(false), PAUSE_MS);
    });
    sweep(true);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [db, photoFiles]);
  return null;
}
