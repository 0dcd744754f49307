import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WorkbookScreen } from '@/features/export/WorkbookScreen';

export default function ExportWorkbookRoute(): ReactElement {
  const { project = '' } = useLocalSearchParams<{ project?: string }>();
  return <WorkbookScreen projectId={project} />;
}
