import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Section } from '@/components/Card';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { ClassWidthField } from '@/components/fields/ClassWidthField';
import { optionsFrom } from '@/components/fields/options';
import { useServices } from '@/services/useServices';
import { setExportOptions, useExportOptions } from '@/stores/exportOptions';
import type { ReportStep } from '@/workflows/useTask';

import { offerLess } from './offerLess';
import { OptionsScreen } from './OptionsScreen';
import type { SectionKey } from './report/buildReport';
import { printReport } from './report/sendReport';
import { TickList } from './TickList';
import { useReportOrder } from './useReportOrder';
import { WithSource, type SourceProps } from './WithSource';
import { sendTreesCsv } from './workbook/treesCsv';

export function ReportScreen({ projectId }: { projectId: string }): ReactElement {
  return <WithSource projectId={projectId} screen={ReportOptions} />;
}

function ReportOptions({ source }: SourceProps): ReactElement {
  const { t, format, project } = source;
  const words = t.exporting;
  const { outbox, printer, documentCapacity } = useServices();
  const { device, listRows } = documentCapacity;
  const leftOut = useExportOptions(({ leftOutSections }) => leftOutSections);
  const { offered, sections, paper, compose } = useReportOrder(source);
  const hints: Partial<Record<SectionKey, string>> = {
    plots: t.terms.plotCount(source.plots.length),
    photos: words.photoLimit(documentCapacity.photos),
    trees: words.rowCount(source.trees.length),
  };

  async function send(report: ReportStep): Promise<void> {
    const long = (['plots', 'trees'] as const).find(
      (list) => sections.includes(list) && source[list].length > listRows,
    );
    if (long) {
      const reason = words.tooManyRows(
        t.report.sections[long],
        format.number(source[long].length),
        format.number(listRows),
      );
      if (!(await offerLess(source, reason, long === 'trees'))) return;
      await sendTreesCsv(source, outbox, report);
    }
    if (device === 'desktop') router.push(`/report-preview?project=${project.id}`);
    else await printReport(await compose(report), printer, source, report);
  }

  return (
    <OptionsScreen
      source={source}
      title={words.report}
      action={words.sendReport[device]}
      work={send}
    >
      <ChoiceField
        label={words.paper}
        options={optionsFrom(words.papers)}
        value={paper}
        onChange={(size) => setExportOptions({ paper: size })}
      />
      <ClassWidthField />
      <Section title={words.sections} note={words.partsNote}>
        <TickList
          label={words.sections}
          items={offered.map((key) => ({ key, label: t.report.sections[key], hint: hints[key] }))}
          leftOut={leftOut}
          onChange={(leftOutSections) => setExportOptions({ leftOutSections })}
        />
      </Section>
    </OptionsScreen>
  );
}
