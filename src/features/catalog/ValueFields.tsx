import type { ReactElement } from 'react';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { NumberField } from '@/components/fields/TextField';
import { Inline } from '@/components/Flow';
import { describeOrigin } from '@/core/i18n/origins';
import { useLocale } from '@/core/i18n/useLocale';
import type { Species } from '@/model/species';
import type { EntryForm } from '@/workflows/forms/useEntryForm';
import { taperProblem } from '@/workflows/species/speciesRules';

import type { ValueEntries } from './valueEntries';

interface ValueFieldsProps {
  form: Pick<EntryForm<ValueEntries>, 'field' | 'values' | 'failure'>;
  /** What the form started from. A field shows that value's source until it is changed. */
  start: Species;
}

export function ValueFields({ form, start }: ValueFieldsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { taperB1 = null, taperB2 = null, taperB3 = null, formFactor } = form.values;
  const problem = form.failure && taperProblem({ taperB1, taperB2, taperB3 }, locale);
  const hint = (key: 'densityTm3' | 'bef' | 'formFactor'): string => {
    const coefficient = key === 'densityTm3' ? 'density' : key;
    const origin = form.values[key] === start[key] && start.origins[coefficient];
    return origin ? describeOrigin(origin, locale) : t.catalog.meanings[coefficient];
  };
  return (
    <>
      <NumberField
        label={t.terms.density}
        hint={hint('densityTm3')}
        {...form.field('densityTm3')}
      />
      <NumberField label={t.terms.bef} hint={hint('bef')} {...form.field('bef')} />
      <NumberField
        label={t.terms.formFactor}
        hint={formFactor === null ? t.catalog.noFormFactor : hint('formFactor')}
        {...form.field('formFactor')}
      />
      <FieldFrame
        label={t.catalog.taper}
        hint={t.catalog.meanings.taper}
        error={problem || undefined}
      >
        <Inline top>
          {(['B1', 'B2', 'B3'] as const).map((name) => (
            <NumberField key={name} grow signed label={name} {...form.field(`taper${name}`)} />
          ))}
        </Inline>
      </FieldFrame>
    </>
  );
}
