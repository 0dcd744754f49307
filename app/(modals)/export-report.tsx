import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportScreen } from '@/features/export/ReportScreen';

export default function ExportReportRoute(): ReactElement {
  const { project = '' } = useLocalSearchParams<{ project?: string }>();
  return <ReportScreen projectId={project} />;
}
