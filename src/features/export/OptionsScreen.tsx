import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ListRow, RowGroup } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { TaskControls } from '@/components/Progress';
import { Body, Footer, Screen } from '@/components/Screen';
import { dotted } from '@/core/i18n/names';
import { goBack } from '@/workflows/navigation';
import { useTask, type ReportStep } from '@/workflows/useTask';

import { UnitChoice } from './UnitChoice';
import { useSourceOutdated, type SourceProps } from './WithSource';

interface OptionsScreenProps extends SourceProps {
  title: string;
  action: string;
  work: (report: ReportStep) => Promise<unknown>;
  /** The options of this kind of document. */
  children: ReactNode;
}

/** The options that the workbook and the report share, above the button and its progress. */
export function OptionsScreen({
  source,
  title,
  action,
  work,
  children,
}: OptionsScreenProps): ReactElement {
  const { t, project, results } = source;
  const words = t.exporting;
  const task = useTask();
  const outdated = useSourceOutdated();
  const details = results.inventory.reportDetails;
  const missingHeights = results.overall?.missingHeights ?? 0;
  const noUnits = results.units.length === 0;
  return (
    <Screen
      title={title}
      subtitle={project.name}
      onClose={() => goBack(`/project/${project.id}?tab=export`)}
    >
      <Body>
        <UnitChoice source={source} />
        {!results.overall && !noUnits && <Notice text={t.report.nothingMeasured} />}
        {missingHeights > 0 && (
          <Notice
            kind="warning"
            text={`${t.results.attention.needsHeight(missingHeights)} ${words.willWithhold}`}
          />
        )}
        <RowGroup>
          <ListRow
            title={words.details}
            detail={
              dotted(details?.client, details?.location, details?.author, details?.organisation) ||
              words.detailsHint
            }
            onPress={() => router.push(`/report-details?project=${project.id}`)}
          />
        </RowGroup>
        {children}
      </Body>
      <Footer>
        {noUnits && <Notice kind="warning" text={words.noUnits} />}
        <TaskControls task={task}>
          <Button
            label={action}
            disabled={noUnits}
            busy={outdated}
            onPress={() => task.start(work)}
          />
        </TaskControls>
      </Footer>
    </Screen>
  );
}
