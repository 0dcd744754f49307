import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MapScreen } from '@/features/map/MapScreen';

export default function MapRoute(): ReactElement {
  const { project } = useLocalSearchParams<{ project?: string }>();
  return <MapScreen projectId={project} />;
}
