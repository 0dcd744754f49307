import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PreviewScreen } from '@/features/export/PreviewScreen';

export default function ReportPreviewRoute(): ReactElement {
  const { project = '' } = useLocalSearchParams<{ project?: string }>();
  return <PreviewScreen projectId={project} />;
}
