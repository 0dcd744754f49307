import type { ReactElement } from 'react';

import { TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/FormScreen';
import { LoadedScreen } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/i18n/useLocale';
import { readProject } from '@/db/projects';
import { readReportDetails, saveReportDetails } from '@/db/reportDetails';
import { TEXT_LIMITS } from '@/model/limits';
import type { ReportDetails } from '@/model/project';
import { choiceEntry, textEntry } from '@/workflows/forms/entries';
import { useEntryForm } from '@/workflows/forms/useEntryForm';
import { useDatabase, useStored } from '@/workflows/useDatabase';

import { LogoField } from './LogoField';

const OPTIONAL = { optional: true };

export function DetailsScreen({ projectId }: { projectId: string }): ReactElement {
  const query = useStored(
    ['reportDetails', projectId],
    async (sql) =>
      (await readProject(sql, projectId)) && { details: await readReportDetails(sql, projectId) },
    { once: true },
  );
  return (
    <LoadedScreen query={query}>
      {({ details }) => <DetailsForm projectId={projectId} details={details} />}
    </LoadedScreen>
  );
}

function DetailsForm({
  projectId,
  details,
}: {
  projectId: string;
  details: ReportDetails | null;
}): ReactElement {
  const { t } = useLocale();
  const labels = t.report.details;
  const db = useDatabase();
  const form = useEntryForm({
    client: textEntry(details?.client ?? '', OPTIONAL),
    location: textEntry(details?.location ?? '', OPTIONAL),
    author: textEntry(details?.author ?? '', OPTIONAL),
    organisation: textEntry(details?.organisation ?? '', OPTIONAL),
    logo: choiceEntry(details?.logo ?? null),
    remarks: textEntry(details?.remarks ?? '', { ...OPTIONAL, limit: TEXT_LIMITS.notes }),
  });
  return (
    <FormScreen
      title={t.exporting.details}
      back={`/export-report?project=${projectId}`}
      form={form}
      submitLabel={t.common.done}
      onSubmit={async () =>
        !form.changed || form.submit((values) => saveReportDetails(db, projectId, values))
      }
    >
      <Text variant="secondary" tone="muted">
        {t.exporting.detailsNote}
      </Text>
      {(['client', 'location', 'author', 'organisation'] as const).map((key) => (
        <TextField key={key} label={labels[key]} autoCapitalize="words" {...form.field(key)} />
      ))}
      <LogoField {...form.field('logo')} />
      <TextField label={labels.remarks} multiline {...form.field('remarks')} />
    </FormScreen>
  );
}
