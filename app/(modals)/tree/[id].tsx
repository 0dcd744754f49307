import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TreePosition } from '@/features/location/TreePosition';
import { PhotoStrip } from '@/features/photos/PhotoStrip';
import { TaperLink } from '@/features/taper/TaperLink';
import { TreeEntryScreen } from '@/features/treeEntry/TreeEntryScreen';

export default function TreeRoute(): ReactElement {
  const { id, unit, plot } = useLocalSearchParams<{ id: string; unit?: string; plot?: string }>();
  return (
    <TreeEntryScreen
      address={{ id, unit, plot }}
      extras={(treeId, { projectId, plotId }) => (
        <>
          <TaperLink treeId={treeId} />
          {plotId === null && <TreePosition treeId={treeId} />}
          <PhotoStrip owner={{ projectId, ownerType: 'tree', ownerId: treeId }} />
        </>
      )}
    />
  );
}
