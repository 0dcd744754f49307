import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportTreesScreen } from '@/features/importing/ImportTreesScreen';

export default function ImportTreesRoute(): ReactElement {
  const { project } = useLocalSearchParams<{ project?: string }>();
  return <ImportTreesScreen projectId={project} />;
}
