import type { Outbox } from '@/services/documents/types';
import { datedFileName, sendFile } from '@/workflows/outgoingFiles';
import type { ReportStep } from '@/workflows/useTask';
import { WORKBOOK_TYPE } from '@/workflows/workbook/sheet';
import { writeWorkbook } from '@/workflows/workbook/writeWorkbook';

import type { Source } from '../content/source';
import type { WorkbookPlan } from './planWorkbook';

export function sendWorkbook(
  { sheets, fileNote }: WorkbookPlan,
  { t, project, date }: Source,
  outbox: Outbox,
  report: ReportStep,
): Promise<void> {
  const { steps } = t.exporting;
  const name = datedFileName(project.name, 'xlsx', date, fileNote);
  return sendFile(outbox, { name, mimeType: WORKBOOK_TYPE }, async (append) => {
    await writeWorkbook(sheets, {
      title: project.name,
      append,
      onStep: (step) =>
        report({
          label: step.stage === 'filling' ? steps.filling(step.sheet) : steps[step.stage],
          fraction: step.fraction,
        }),
    });
    await report({ label: steps.ready, fraction: 1 });
  });
}
