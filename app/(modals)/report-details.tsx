import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DetailsScreen } from '@/features/export/DetailsScreen';

export default function ReportDetailsRoute(): ReactElement {
  const { project = '' } = useLocalSearchParams<{ project?: string }>();
  return <DetailsScreen projectId={project} />;
}
