import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectSpeciesScreen } from '@/features/catalog/ProjectSpeciesScreen';

export default function ProjectSpeciesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProjectSpeciesScreen projectId={id} />;
}
