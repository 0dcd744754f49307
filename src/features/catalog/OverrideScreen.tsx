import type { ReactElement } from 'react';

import { FormScreen } from '@/components/FormScreen';
import { Text } from '@/components/Text';
import { speciesName } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { saveCopy } from '@/db/projectSpecies';
import { withValues } from '@/model/coefficients';
import { useEntryForm } from '@/workflows/forms/useEntryForm';
import { useDatabase } from '@/workflows/useDatabase';

import { FixedFactorNotice } from './FixedFactorNotice';
import { copyHref } from './links';
import type { OpenCopy } from './useProjectSpecies';
import { checkTaper, valueEntries } from './valueEntries';
import { ValueFields } from './ValueFields';

/** Changes a species' values for one project alone. */
export function OverrideScreen({ project, species }: OpenCopy): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const db = useDatabase();
  const form = useEntryForm(valueEntries(species));
  const save = (): Promise<boolean> =>
    form.submit(async (values) => {
      if (!form.changed) return;
      checkTaper(values, locale);
      await saveCopy(db, project.id, withValues(species, values, 'project'));
    });
  return (
    <FormScreen
      title={t.catalog.overrideTitle}
      back={copyHref('/project-species', project.id, species.id)}
      form={form}
      submitLabel={t.common.done}
      onSubmit={save}
    >
      <Text tone="muted">{t.catalog.overrideNote(speciesName(species, t), project.name)}</Text>
      <FixedFactorNotice project={project} />
      <ValueFields form={form} start={species} />
    </FormScreen>
  );
}
