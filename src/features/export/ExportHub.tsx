import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ExportCard } from '@/components/ExportCard';
import { Column } from '@/components/Flow';
import { Body } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import type { StoredProject } from '@/db/projects';

/** A project's Export tab. `children` is the card of the project file. */
export function ExportHub({
  project: { id },
  children,
}: {
  project: StoredProject;
  children: ReactNode;
}): ReactElement {
  const words = useLocale().t.exporting;
  return (
    <Body>
      <Column gap="lg">
        <ExportCard
          icon={FileSpreadsheet}
          title={words.workbook}
          badge="XLSX"
          text={words.workbookText}
        >
          <Button
            kind="secondary"
            label={words.openWorkbook}
            onPress={() => router.push(`/export-workbook?project=${id}`)}
          />
        </ExportCard>
        <ExportCard icon={FileText} title={words.report} badge="PDF" text={words.reportText}>
          <Button
            kind="secondary"
            label={words.openReport}
            onPress={() => router.push(`/export-report?project=${id}`)}
          />
        </ExportCard>
        {children}
      </Column>
    </Body>
  );
}
