import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';

import { CheckField } from '@/components/fields/CheckField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { optionsFrom } from '@/components/fields/options';
import { NumberField, TextField } from '@/components/fields/TextField';
import { Inline } from '@/components/Flow';
import { FormScreen } from '@/components/FormScreen';
import { LoadedScreen } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { describeReach } from '@/core/i18n/plots';
import { useLocale } from '@/core/i18n/useLocale';
import {
  createProject,
  hasFieldwork,
  readProject,
  updateProject,
  type StoredProject,
} from '@/db/projects';
import { LIMITS } from '@/model/limits';
import {
  CONFIDENCE_LEVELS,
  OFFERED_FORM_FACTOR,
  PROJECT_DEFAULTS,
  UNIT_TYPE,
  type ProjectSettings,
} from '@/model/project';
import { choiceEntry, numberEntry, textEntry } from '@/workflows/forms/entries';
import { useEntryForm } from '@/workflows/forms/useEntryForm';
import { useDatabase, useStored } from '@/workflows/useDatabase';

/** Creates a project, or with an id edits one. */
export function ProjectFormScreen({ id = '' }: { id?: string }): ReactElement {
  const query = useStored(
    ['projectForm', id],
    async (sql) => {
      const project = await readProject(sql, id);
      return project && { project, started: await hasFieldwork(sql, id) };
    },
    { enabled: id !== '' },
  );
  if (id === '') return <ProjectForm project={null} started={false} />;
  return <LoadedScreen query={query}>{(data) => <ProjectForm {...data} />}</LoadedScreen>;
}

function ProjectForm({
  project,
  started,
}: {
  project: StoredProject | null;
  started: boolean;
}): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { terms, projects: words } = t;
  const db = useDatabase();
  const createdId = useRef('');
  const initial = project ?? PROJECT_DEFAULTS;
  const form = useEntryForm({
    name: textEntry(project?.name ?? ''),
    areaHa: numberEntry(project?.areaHa ?? null, { quantity: 'area', range: LIMITS.areaHa }),
    method: choiceEntry(initial.method),
    plotShape: choiceEntry(initial.plotShape),
    plotSizeM2: numberEntry(initial.plotSizeM2, { quantity: 'plotArea', range: LIMITS.plotSizeM2 }),
    stemMeasure: choiceEntry(initial.stemMeasure),
    heightKind: choiceEntry(initial.heightKind),
    formFactor: numberEntry(initial.formFactor, { quantity: 'ratio', range: LIMITS.formFactor }),
    fixedFormFactor: choiceEntry(initial.fixedFormFactor),
    carbonFraction: numberEntry(initial.carbonFraction, {
      quantity: 'ratio',
      range: LIMITS.carbonFraction,
    }),
    targetErrorPct: numberEntry(initial.targetErrorPct, {
      quantity: 'percent',
      range: LIMITS.targetErrorPct,
    }),
    confidence: choiceEntry(initial.confidence),
  });
  // A form factor that someone chose is never swapped for the one on offer.
  const [ownFactor, setOwnFactor] = useState(
    initial.formFactor !== OFFERED_FORM_FACTOR[initial.heightKind],
  );
  const { field } = form;
  const { method, plotShape, plotSizeM2, heightKind = 'total' } = form.values;

  const changeMethod = (next: ProjectSettings['method']): void => {
    field('method').onChange(next);
    // A census hides these two, so they must not be left with text that blocks the form.
    if (plotSizeM2 === undefined)
      field('plotSizeM2').onChange(format.editable('plotArea', initial.plotSizeM2));
    if (form.values.targetErrorPct === undefined)
      field('targetErrorPct').onChange(format.editable('percent', initial.targetErrorPct));
  };
  const changeHeightKind = (next: ProjectSettings['heightKind']): void => {
    field('heightKind').onChange(next);
    if (!ownFactor) {
      field('formFactor').onChange(format.editable('ratio', OFFERED_FORM_FACTOR[next]));
    }
  };
  const openCreated = (): void => {
    router.dismissTo('/');
    router.push(`/project/${createdId.current}`);
  };
  const save = async (settings: ProjectSettings): Promise<void> => {
    if (project) return updateProject(db, project.id, settings);
    createdId.current = await createProject(
      db,
      settings,
      words.firstUnit[UNIT_TYPE[settings.method]],
    );
  };

  return (
    <FormScreen
      title={project ? words.edit : words.newTitle}
      back={project ? `/project/${project.id}` : '/'}
      form={form}
      submitLabel={project ? t.common.done : words.create}
      onSubmit={() => form.submit(save)}
      onSaved={project ? undefined : openCreated}
    >
      <TextField label={terms.name} autoFocus={!project} {...field('name')} />
      <NumberField label={words.totalArea} {...field('areaHa')} />
      {!started && (
        <ChoiceField
          label={terms.method}
          options={optionsFrom(terms.methods)}
          hint={method && words.methodHints[method]}
          {...field('method')}
          onChange={changeMethod}
        />
      )}
      {method === 'plots' && (
        <>
          <ChoiceField
            label={terms.plotShape}
            options={optionsFrom(terms.shapes)}
            hint={started ? words.newPlotsOnly : undefined}
            {...field('plotShape')}
          />
          <NumberField
            label={terms.plotSize}
            hint={
              plotShape && plotSizeM2
                ? describeReach({ shape: plotShape, sizeM2: plotSizeM2 }, locale)
                : undefined
            }
            {...field('plotSizeM2')}
          />
          <NumberField
            label={terms.targetError}
            hint={words.targetErrorHint}
            {...field('targetErrorPct')}
          />
          <ChoiceField
            label={terms.confidence}
            options={CONFIDENCE_LEVELS.map((value) => ({
              value,
              label: format.brief('percent', 100 * value),
            }))}
            {...field('confidence')}
          />
        </>
      )}
      <ChoiceField
        label={terms.stemMeasure}
        options={optionsFrom(terms.stemMeasures)}
        hint={words.stemMeasureHint}
        {...field('stemMeasure')}
      />
      {project && project.treeCount > 0 && form.values.stemMeasure !== project.stemMeasure && (
        <Notice kind="warning" text={words.sizesKept} />
      )}
      <ChoiceField
        label={terms.heightKind}
        options={optionsFrom(terms.heightKinds)}
        hint={words.heightKindHints[heightKind]}
        {...field('heightKind')}
        onChange={changeHeightKind}
      />
      {project && project.treeCount > 0 && heightKind !== project.heightKind && (
        <Notice kind="warning" text={words.heightsReread} />
      )}
      <Inline top gap="md">
        <NumberField
          grow
          label={terms.formFactor}
          {...field('formFactor')}
          onChange={(text) => {
            setOwnFactor(true);
            field('formFactor').onChange(text);
          }}
        />
        <NumberField grow label={terms.carbonFraction} {...field('carbonFraction')} />
      </Inline>
      {heightKind === 'total' && (
        <CheckField
          label={words.fixedFormFactor}
          hint={words.fixedFormFactorHint}
          {...field('fixedFormFactor')}
        />
      )}
    </FormScreen>
  );
}
