import type { ReactNode } from 'react';

import type { StoredProject } from '@/db/projects';

export function ExportHub(props: { project: StoredProject; children: ReactNode }): ReactNode {
  return props.children;
}
