import type { ReactElement } from 'react';

import { Section } from '@/components/Card';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { ClassWidthField } from '@/components/fields/ClassWidthField';
import { optionsFrom } from '@/components/fields/options';
import { useServices } from '@/services/useServices';
import { setExportOptions, useExportOptions } from '@/stores/exportOptions';
import { toast } from '@/stores/prompts';
import type { ReportStep } from '@/workflows/useTask';

import { offerLess } from './offerLess';
import { OptionsScreen } from './OptionsScreen';
import { TickList } from './TickList';
import { WithSource, type SourceProps } from './WithSource';
import { sheetsFor } from './workbook/fullWorkbook';
import { planSummary, planWorkbook } from './workbook/planWorkbook';
import { sendWorkbook } from './workbook/sendWorkbook';
import { sendTreesCsv } from './workbook/treesCsv';

export function WorkbookScreen({ projectId }: { projectId: string }): ReactElement {
  return <WithSource projectId={projectId} screen={WorkbookOptions} />;
}

function WorkbookOptions({ source }: SourceProps): ReactElement {
  const { t, format } = source;
  const words = t.exporting;
  const { outbox, documentCapacity } = useServices();
  const { device, workbookCells } = documentCapacity;
  const options = useExportOptions();

  async function send(report: ReportStep): Promise<void> {
    await report({ label: words.steps.results, fraction: 0 });
    const plan = planWorkbook(source, options);
    if (plan.cells <= workbookCells) {
      await sendWorkbook(plan, source, outbox, report);
    } else {
      const summary = planSummary(source, options, workbookCells);
      const reason = words.tooManyCells(format.number(plan.cells), format.number(workbookCells));
      if (!(await offerLess(source, reason, summary !== null)) || !summary) return;
      await sendWorkbook(summary, source, outbox, report);
      await sendTreesCsv(source, outbox, report);
    }
    if (device === 'desktop') toast(words.downloaded);
  }

  return (
    <OptionsScreen
      source={source}
      title={words.workbook}
      action={words.sendWorkbook[device]}
      work={send}
    >
      <ChoiceField
        label={words.kind}
        hint={words.kindHints[options.workbookKind]}
        options={optionsFrom(words.kinds)}
        value={options.workbookKind}
        onChange={(workbookKind) => setExportOptions({ workbookKind })}
      />
      {options.workbookKind === 'full' && (
        <>
          <ClassWidthField />
          <Section title={words.sheets} note={words.partsNote}>
            <TickList
              label={words.sheets}
              items={sheetsFor(source).map((key) => ({ key, label: t.workbook.sheets[key] }))}
              leftOut={options.leftOutSheets}
              onChange={(leftOutSheets) => setExportOptions({ leftOutSheets })}
            />
          </Section>
        </>
      )}
    </OptionsScreen>
  );
}
