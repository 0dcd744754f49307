import type { ReactElement } from 'react';

import { CheckField } from '@/components/fields/CheckField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { optionsFrom } from '@/components/fields/options';
import { PickerField } from '@/components/fields/PickerField';
import { Column } from '@/components/Flow';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/core/i18n/useLocale';
import { listProjects } from '@/db/projects';
import { sameName } from '@/model/naming';
import { UNIT_TYPE } from '@/model/project';
import { useStored } from '@/workflows/useDatabase';

import { describeAreaClashes } from '../plan/areaClashes';
import { unitsByPlot } from '../plan/placeTrees';
import type { ImportPlan, ImportRequest } from '../plan/planImport';

interface DestinationFieldsProps {
  plan: ImportPlan;
  onChange: (request: ImportRequest) => void;
}

/** Where the trees go, and what does not fit there. */
export function DestinationFields({ plan, onChange }: DestinationFieldsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const words = t.importing;
  const projects = useStored(['importDestinations'], listProjects, { once: true }).data ?? [];
  const { request, data, method } = plan;
  const { list, title } = request;

  const unitNames = data?.units.map(({ name }) => name) ?? [];
  const unitOptions = [
    ...(unitsByPlot(list, data) ? [{ value: null, label: words.unitsOfPlots }] : []),
    ...unitNames.map((name) => ({ value: name, label: name })),
    ...(unitNames.some((name) => sameName(name, title))
      ? []
      : [{ value: title, label: words.newUnit(title) }]),
  ];
  const heightKind = data?.project.heightKind ?? list.heightKind;
  const warnings = [
    plan.twin !== null && words.twinProject(plan.twin),
    (method === 'plots') !== list.hasPlots && words.methodClash[method],
    method === 'plots' && list.plotSizeProblem,
    describeAreaClashes(plan, locale),
    list.hasHeights && heightKind !== list.heightKind && words.heightsClash[heightKind],
    plan.repeats > 0 && words.alreadyThere(plan.repeats),
  ];

  return (
    <Column gap="lg">
      <PickerField
        label={words.into}
        options={[
          { value: undefined, label: t.projects.newTitle },
          ...projects.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={data?.project.id}
        onChange={(projectId) => onChange({ list, title, projectId })}
      />
      {!data && (
        <ChoiceField
          label={t.terms.method}
          options={optionsFrom(t.terms.methods)}
          value={method}
          onChange={(next) => onChange({ ...request, method: next })}
        />
      )}
      {data && list.units.has('') && (
        <PickerField
          label={t.terms.unitTypes[UNIT_TYPE[method]]}
          options={unitOptions}
          value={plan.unit}
          onChange={(unit) => onChange({ ...request, unit })}
        />
      )}
      {warnings.map((text) => text && <Notice key={text} kind="warning" text={text} />)}
      {plan.repeats > 0 && (
        <CheckField
          label={words.addAnyway}
          hint={words.addAnywayHint}
          value={request.addRepeats ?? false}
          onChange={(addRepeats) => onChange({ ...request, addRepeats })}
        />
      )}
    </Column>
  );
}
