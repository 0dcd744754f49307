import type { ReactElement } from 'react';

import { readTree } from '@/db/treeQueries';
import { NO_POSITION } from '@/model/fields';
import { useStored } from '@/workflows/useDatabase';

import { PositionLine } from './PositionLine';

export function TreePosition({ treeId }: { treeId: string }): ReactElement {
  const { data } = useStored(['treePosition', treeId], (sql) => readTree(sql, treeId));
  const { lat, lon, accuracyM } = data ?? NO_POSITION;
  return <PositionLine id={treeId} lat={lat} lon={lon} accuracyM={accuracyM} />;
}
