import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Column } from '@/components/Flow';
import { FormScreen } from '@/components/FormScreen';
import { LoadedScreen } from '@/components/Loaded';
import { useLocale } from '@/core/i18n/useLocale';
import { saveOwnSpecies } from '@/db/ownSpecies';
import { withValues } from '@/model/coefficients';
import type { Species } from '@/model/species';
import { textEntry } from '@/workflows/forms/entries';
import { useEntryForm } from '@/workflows/forms/useEntryForm';
import { newOwnSpecies } from '@/workflows/species/newSpecies';
import { offerNewValues } from '@/workflows/species/offerNewValues';
import { useCatalog } from '@/workflows/species/useCatalog';
import { useDatabase } from '@/workflows/useDatabase';

import { DuplicateNotice } from './DuplicateNotice';
import { speciesHref } from './links';
import { useSpecies } from './useSpecies';
import { checkTaper, valueEntries } from './valueEntries';
import { ValueFields } from './ValueFields';

/** `id` edits an own species or copies a built-in one; without it, `name` starts a new one. */
export function SpeciesFormScreen({ id, name = '' }: { id?: string; name?: string }): ReactElement {
  return id === undefined ? <SpeciesForm name={name} /> : <FormFrom id={id} />;
}

function FormFrom({ id }: { id: string }): ReactElement {
  return (
    <LoadedScreen query={useSpecies(id)}>
      {(from) => <SpeciesForm from={from} name={from.scientific} />}
    </LoadedScreen>
  );
}

const OPTIONAL = { optional: true };

function SpeciesForm({ from, name }: { from?: Species; name: string }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const db = useDatabase();
  const catalog = useCatalog().data ?? null;
  const editing = from?.kind === 'own';
  const [id] = useState(() => (editing ? from.id : db.newId()));
  const [typedName, setTypedName] = useState(name);
  // Fields that have not been touched follow the genus as its name is typed.
  const start: Species = from
    ? { ...from, id, kind: 'own' }
    : newOwnSpecies(catalog, id, typedName);
  const form = useEntryForm({
    scientific: textEntry(name),
    common: textEntry(start.common, OPTIONAL),
    family: textEntry(start.family, OPTIONAL),
    code: textEntry(start.code, OPTIONAL),
    ...valueEntries(start),
  });
  const nameField = form.field('scientific');

  const save = (): Promise<boolean> =>
    form.submit(async ({ scientific, common, family, code, ...values }) => {
      checkTaper(values, locale);
      const species = { ...withValues(start, values, 'user'), scientific, common, family, code };
      await db.write((sql) => saveOwnSpecies(sql, species));
      await offerNewValues(db, [species], locale);
    });

  return (
    <FormScreen
      title={editing ? t.catalog.edit : t.catalog.newSpecies}
      back={from ? speciesHref(from.id) : '/catalog'}
      form={form}
      submitLabel={editing ? t.common.done : t.catalog.addToMine}
      onSubmit={save}
      onSaved={editing ? undefined : () => router.replace(speciesHref(id))}
    >
      <Column gap="sm">
        <TextField
          label={t.catalog.scientific}
          hint={from ? undefined : t.catalog.startsFromGenus}
          autoCorrect={false}
          {...nameField}
          onChange={(text) => {
            nameField.onChange(text);
            setTypedName(text);
          }}
        />
        <DuplicateNotice id={id} name={typedName} />
      </Column>
      <TextField label={t.catalog.common} {...form.field('common')} />
      <TextField label={t.catalog.family} autoCorrect={false} {...form.field('family')} />
      <TextField
        label={t.catalog.code}
        hint={t.catalog.codeHint}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('code')}
      />
      <ValueFields form={form} start={start} />
    </FormScreen>
  );
}
