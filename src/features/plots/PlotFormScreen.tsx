import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/fields/ChoiceField';
import { optionsFrom } from '@/components/fields/options';
import { PickerField } from '@/components/fields/PickerField';
import { NumberField, TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/FormScreen';
import { LoadedScreen } from '@/components/Loaded';
import { describeReach, describeSlopeReach } from '@/core/i18n/plots';
import { useLocale } from '@/core/i18n/useLocale';
import { deletePlot, readPlot, updatePlot, type StoredPlot } from '@/db/plots';
import { listUnits, type StoredUnit } from '@/db/units';
import { LIMITS } from '@/model/limits';
import { choiceEntry, numberEntry, textEntry } from '@/workflows/forms/entries';
import { useEntryForm } from '@/workflows/forms/useEntryForm';
import { useDatabase, useStored } from '@/workflows/useDatabase';
import { useDeletion } from '@/workflows/useDeletion';

export function PlotFormScreen({ id }: { id: string }): ReactElement {
  const query = useStored(
    ['plotForm', id],
    async (sql) => {
      const plot = await readPlot(sql, id);
      return plot && { plot, units: await listUnits(sql, plot.projectId) };
    },
    { once: true },
  );
  return <LoadedScreen query={query}>{(data) => <PlotForm {...data} />}</LoadedScreen>;
}

function PlotForm({ plot, units }: { plot: StoredPlot; units: StoredUnit[] }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const db = useDatabase();
  const askToDelete = useDeletion();
  const form = useEntryForm({
    code: textEntry(plot.code),
    unitId: choiceEntry(plot.unitId),
    shape: choiceEntry(plot.shape),
    sizeM2: numberEntry(plot.sizeM2, { quantity: 'plotArea', range: LIMITS.plotSizeM2 }),
    slopeDeg: numberEntry(plot.slopeDeg, {
      quantity: 'angle',
      range: LIMITS.slopeDeg,
      optional: true,
    }),
  });
  const { shape, sizeM2, slopeDeg } = form.values;
  const outline = shape && sizeM2 ? { shape, sizeM2 } : undefined;
  const name = t.terms.plotNamed(plot.code);

  const remove = (release: () => void): void =>
    askToDelete({
      title: t.common.deleteNamed(name),
      message: t.plots.deleteMessage(plot.treeCount),
      remove: () => deletePlot(db, plot),
      done: t.plots.deleted,
      after() {
        release();
        router.dismissTo(`/project/${plot.projectId}`);
      },
    });

  return (
    <FormScreen
      title={t.common.editNamed(name)}
      back={`/plot/${plot.id}`}
      form={form}
      submitLabel={t.common.done}
      onSubmit={() => form.submit((values) => updatePlot(db, plot, values))}
      deletion={{ label: t.plots.delete, onPress: remove }}
    >
      <TextField
        label={t.plots.code}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('code')}
      />
      {units.length > 1 && (
        <PickerField
          label={t.terms.unitTypes.stratum}
          options={units.map((unit) => ({ value: unit.id, label: unit.name }))}
          {...form.field('unitId')}
        />
      )}
      <ChoiceField
        label={t.terms.plotShape}
        options={optionsFrom(t.terms.shapes)}
        {...form.field('shape')}
      />
      <NumberField
        label={t.terms.plotSize}
        hint={outline && describeReach(outline, locale)}
        {...form.field('sizeM2')}
      />
      <NumberField
        label={t.terms.slope}
        hint={
          outline && slopeDeg ? describeSlopeReach(outline, slopeDeg, locale) : t.plots.slopeHint
        }
        {...form.field('slopeDeg')}
      />
    </FormScreen>
  );
}
