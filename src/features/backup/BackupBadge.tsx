import type { ReactNode } from 'react';

import type { StoredProject } from '@/db/projects';

export function BackupBadge(_props: { project: StoredProject }): ReactNode {
  return null;
}
