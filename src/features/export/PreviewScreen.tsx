import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** On a phone the share sheet shows the PDF, so a link to the preview opens the report's options. */
export function PreviewScreen({ projectId }: { projectId: string }): ReactElement {
  return <Redirect href={`/export-report?project=${projectId}`} />;
}
