import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TreeTable } from '@/features/desktop/TreeTable';
import { PlotPosition } from '@/features/location/PlotPosition';
import { PhotoStrip } from '@/features/photos/PhotoStrip';
import { PlaceScreen } from '@/features/plots/PlaceScreen';

export default function PlotRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PlaceScreen
      ids={{ plotId: id }}
      table={(place) => <TreeTable place={place} />}
      extras={(plot) => (
        <>
          <PlotPosition plot={plot} />
          <PhotoStrip owner={{ projectId: plot.projectId, ownerType: 'plot', ownerId: id }} />
        </>
      )}
    />
  );
}
