import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NumberField, TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/FormScreen';
import { LoadedScreen } from '@/components/Loaded';
import { useLocale } from '@/core/i18n/useLocale';
import { readProject, type StoredProject } from '@/db/projects';
import { deleteUnit, listUnits, saveUnit, type StoredUnit } from '@/db/units';
import { shareArea } from '@/model/areas';
import { LIMITS } from '@/model/limits';
import { nextName } from '@/model/naming';
import { UNIT_TYPE } from '@/model/project';
import { numberEntry, textEntry } from '@/workflows/forms/entries';
import { useEntryForm } from '@/workflows/forms/useEntryForm';
import { useDatabase, useStored } from '@/workflows/useDatabase';
import { useDeletion } from '@/workflows/useDeletion';

/** Adds a unit to a project, or with an id edits one. */
export function UnitFormScreen({
  projectId,
  id,
}: {
  projectId: string;
  id?: string;
}): ReactElement {
  const query = useStored(
    ['unitForm', projectId, id],
    async (sql) => {
      const project = await readProject(sql, projectId);
      const units = await listUnits(sql, projectId);
      const unit = units.find((candidate) => candidate.id === id);
      if (!project || (id && !unit)) return null;
      return { project, unit, others: units.filter((other) => other !== unit) };
    },
    { once: true },
  );
  return <LoadedScreen query={query}>{(data) => <UnitForm {...data} />}</LoadedScreen>;
}

interface UnitFormProps {
  project: StoredProject;
  unit: StoredUnit | undefined;
  others: StoredUnit[];
}

function UnitForm({ project, unit, others }: UnitFormProps): ReactElement {
  const { t, format } = useLocale();
  const words = t.projects;
  const db = useDatabase();
  const askToDelete = useDeletion();
  const [id] = useState(() => unit?.id ?? db.newId());
  const type = UNIT_TYPE[project.method];
  const form = useEntryForm({
    name: textEntry(
      unit?.name ??
        nextName(
          others.map(({ name }) => name),
          words.firstUnit[type],
        ),
    ),
    areaHa: numberEntry(unit?.areaHa ?? null, {
      quantity: 'area',
      range: LIMITS.areaHa,
      optional: true,
    }),
  });

  const open = others.find(({ areaHa }) => areaHa === null);
  const fixed = others.filter((other) => other !== open);
  const left = format.brief('area', shareArea(project.areaHa, fixed).unassignedHa, 4);

  const remove = (existing: StoredUnit, release: () => void): void =>
    askToDelete({
      title: t.common.deleteNamed(existing.name),
      message: words.deleteUnitMessage[type](existing.treeCount),
      remove: () => deleteUnit(db, existing),
      done: words.unitDeleted[type],
      after() {
        release();
        router.dismissTo(`/project/${project.id}`);
      },
    });

  return (
    <FormScreen
      title={unit ? t.common.editNamed(unit.name) : words.addUnit[type]}
      back={`/project/${project.id}`}
      form={form}
      submitLabel={t.common.done}
      onSubmit={() => form.submit((values) => saveUnit(db, project, { id, ...values }))}
      deletion={
        unit && others.length > 0
          ? { label: words.deleteUnit[type], onPress: (release) => remove(unit, release) }
          : undefined
      }
    >
      <TextField label={t.terms.name} {...form.field('name')} />
      <NumberField
        label={t.terms.area}
        hint={open ? words.areaTakenFrom(open.name, left) : words.areaLeftOpen(left)}
        {...form.field('areaHa')}
      />
    </FormScreen>
  );
}
