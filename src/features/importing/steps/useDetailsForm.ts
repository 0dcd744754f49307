import { mode } from 'd3-array';
import { useState } from 'react';

import { LIMITS } from '@/model/limits';
import { PROJECT_DEFAULTS, type Plot } from '@/model/project';
import { choiceEntry, numberEntry, textEntry, type Entry } from '@/workflows/forms/entries';
import { useEntryForm, type EntryForm } from '@/workflows/forms/useEntryForm';

import { FILE_LIMITS } from '../files/sheet';
import { plotCodesOf, type PlacedUnit } from '../plan/placeTrees';
import type { ImportPlan } from '../plan/planImport';
import type { ImportDetails } from '../plan/saveImport';

/** Which of the plots measured the file names. Null until the user has said. */
type PlotsListed = 'all' | 'some' | null;

type Entries = Record<`${'area' | 'plots'} ${string}`, Entry<string, number>> & {
  name: Entry<string, string>;
  plotShape: Entry<Plot['shape'], Plot['shape']>;
  plotSizeM2: Entry<string, number>;
  plotsListed: Entry<PlotsListed, PlotsListed>;
};

export interface DetailsForm extends EntryForm<Entries> {
  /** Those whose area is asked for. */
  newUnits: PlacedUnit[];
  /** Those whose number of plots is asked for. */
  countedUnits: PlacedUnit[];
  addsPlots: boolean;
  asksPlotSize: boolean;
  setPlotsListed: (listed: PlotsListed) => void;
  /** Complete once every entry can be read. */
  details: ImportDetails;
}

/** The entry of a field that is not shown, and so must not hold the form up. */
const unasked = <Input, Value>(input: Input, value: Value): Entry<Input, Value> => ({
  start: () => input,
  read: () => ({ value }),
});

const neededChoice: Entries['plotsListed'] = {
  start: () => null,
  read: (value, { t }) => (value ? { value } : { error: t.importing.needsAnswer }),
};

/** Asks for what a plan lacks. What is typed outlives the plan, so going back a step loses nothing. */
export function useDetailsForm(plan: ImportPlan | null): DetailsForm {
  const [plotsListed, setPlotsListed] = useState<PlotsListed>(null);
  const project = plan?.data?.project;
  const units = plan?.units ?? [];
  const inPlots = plan?.method === 'plots';
  const newUnits = units.filter(({ existing }) => !existing);
  const countedUnits = inPlots && plotsListed === 'some' ? units : [];

  const newPlots = inPlots
    ? units.flatMap(({ places }) => places.filter((one) => !one.existing))
    : [];
  const sizes = newPlots.flatMap(({ sizeM2 }) => sizeM2 ?? []);
  const usualSize = sizes.length > 0 ? mode(sizes) : (project?.plotSizeM2 ?? null);
  const asksPlotSize = sizes.length < newPlots.length || countedUnits.length > 0;

  const entries: Entries = {
    name: project ? unasked('', project.name) : textEntry(plan?.request.title ?? ''),
    plotShape: choiceEntry((project ?? PROJECT_DEFAULTS).plotShape),
    plotSizeM2: asksPlotSize
      ? numberEntry(plan?.request.list.plotSizeProblem ? null : usualSize, {
          quantity: 'plotArea',
          range: LIMITS.plotSizeM2,
        })
      : unasked('', usualSize ?? PROJECT_DEFAULTS.plotSizeM2),
    plotsListed: inPlots ? neededChoice : unasked(null, null),
  };
  for (const { name, areaHa } of newUnits) {
    entries[`area ${name}`] = numberEntry(areaHa, { quantity: 'area', range: LIMITS.areaHa });
  }
  for (const unit of countedUnits) {
    const range = { min: plotCodesOf(unit).size, max: FILE_LIMITS.plots };
    entries[`plots ${unit.name}`] = numberEntry(range.min, {
      quantity: 'count',
      range,
      integer: true,
    });
  }

  const form = useEntryForm(entries);
  const { values } = form;
  const byUnit = (kind: 'area' | 'plots', asked: PlacedUnit[]): Map<string, number> =>
    new Map(asked.map(({ name }) => [name, values[`${kind} ${name}`] ?? 0]));
  return {
    ...form,
    newUnits,
    countedUnits,
    asksPlotSize,
    addsPlots: newPlots.length + countedUnits.length > 0,
    setPlotsListed(listed) {
      setPlotsListed(listed);
      form.field('plotsListed').onChange(listed);
    },
    details: {
      name: values.name!,
      plotShape: values.plotShape!,
      plotSizeM2: values.plotSizeM2!,
      areasHa: byUnit('area', newUnits),
      plotCounts: byUnit('plots', countedUnits),
    },
  };
}
