import type { ReactNode } from 'react';

import { Badge } from '@/components/Chip';
import { useLocale } from '@/core/i18n/useLocale';
import { countUnsentPhotos } from '@/db/backupState';
import type { StoredProject } from '@/db/projects';
import { useStored } from '@/workflows/useDatabase';

export function BackupBadge({ project: { id, syncState } }: { project: StoredProject }): ReactNode {
  const words = useLocale().t.backup;
  const enabled = syncState === 'backedUp';
  const { data } = useStored(['unsentPhotos'], countUnsentPhotos, { enabled });
  if (!enabled) {
    return (
      <Badge label={words.states[syncState]} tone={syncState === 'local' ? 'muted' : 'warning'} />
    );
  }
  const unsent = data?.get(id);
  if (unsent) return <Badge label={words.photosToSend(unsent)} tone="warning" />;
  return data && <Badge label={words.states.backedUp} />;
}
