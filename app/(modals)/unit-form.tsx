import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UnitFormScreen } from '@/features/projects/UnitFormScreen';

export default function UnitFormRoute(): ReactElement {
  const { project, id } = useLocalSearchParams<{ project: string; id?: string }>();
  return <UnitFormScreen projectId={project} id={id} />;
}
