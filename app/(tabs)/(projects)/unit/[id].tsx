import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TreeTable } from '@/features/desktop/TreeTable';
import { PlaceScreen } from '@/features/plots/PlaceScreen';

export default function CuttingUnitRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlaceScreen ids={{ unitId: id }} table={(place) => <TreeTable place={place} />} />;
}
