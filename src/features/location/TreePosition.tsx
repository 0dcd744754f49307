import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { readTree } from '@/db/treeQueries';
import { NO_POSITION } from '@/model/fields';
import { useStored } from '@/workflows/useDatabase';

import { PositionLine } from './PositionLine';

export function TreePosition({ treeId }: { treeId: string }): ReactElement {
  // A position is set on another screen, so it is read on return from there, not on every keystroke.
  const { data, refetch } = useStored(['treePosition', treeId], (sql) => readTree(sql, treeId), {
    once: true,
  });
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const { lat, lon, accuracyM } = data ?? NO_POSITION;
  return <PositionLine id={treeId} lat={lat} lon={lon} accuracyM={accuracyM} />;
}
