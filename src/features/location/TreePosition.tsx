import type { ReactNode } from 'react';

export function TreePosition(_props: { treeId: string }): ReactNode {
  return null;
}
