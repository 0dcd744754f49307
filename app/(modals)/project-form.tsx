import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectFormScreen } from '@/features/projects/ProjectFormScreen';

export default function ProjectFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <ProjectFormScreen id={id} />;
}
