import { fsum } from 'd3-array';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { optionsFrom } from '@/components/fields/options';
import { NumberField, TextField } from '@/components/fields/TextField';
import { Column, Inline } from '@/components/Flow';
import { Notice } from '@/components/Notice';
import { TaskControls } from '@/components/Progress';
import { Body, Footer, Screen } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import { useServices } from '@/services/useServices';
import { toast } from '@/stores/prompts';
import { useAttempt } from '@/workflows/useAttempt';
import { useDatabase } from '@/workflows/useDatabase';
import { useTask } from '@/workflows/useTask';

import { fitArea } from '../plan/fitArea';
import { plotCodesOf } from '../plan/placeTrees';
import type { ImportPlan } from '../plan/planImport';
import { saveImport } from '../plan/saveImport';
import { readAreaList } from '../trees/readAreaList';
import type { DetailsForm } from './useDetailsForm';

interface DetailsStepProps {
  fileName: string;
  plan: ImportPlan;
  form: DetailsForm;
  onBack: () => void;
  onImported: (projectId: string) => void;
}

export function DetailsStep({
  fileName,
  plan,
  form,
  onBack,
  onImported,
}: DetailsStepProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const words = t.importing;
  const db = useDatabase();
  const task = useTask();
  const { field, details } = form;
  const { projectHa, shrunk } = fitArea(plan, fsum(details.areasHa.values()));

  const sizesSome = plan.request.list.places.some(({ sizeM2 }) => sizeM2 !== null);

  const save = async (): Promise<void> => {
    if (!(await form.submit(() => Promise.resolve()))) return;
    task.start(async (report) => {
      const onStep = (fraction: number): Promise<void> => report({ label: words.saving, fraction });
      const projectId = await saveImport(db, plan, details, { locale, onStep });
      toast(words.treesImported(plan.totals.stems));
      onImported(projectId);
    });
  };

  return (
    <Screen title={words.detailsTitle} subtitle={fileName} onBack={onBack}>
      <Body>
        {!plan.data && <TextField label={words.projectName} {...field('name')} />}
        {plan.method === 'plots' && (
          <ChoiceField
            label={words.missingPlots}
            hint={words.missingPlotsHint}
            options={optionsFrom(words.plotsListed)}
            {...field('plotsListed')}
            onChange={form.setPlotsListed}
          />
        )}
        {form.addsPlots && (
          <ChoiceField
            label={t.terms.plotShape}
            options={optionsFrom(t.terms.shapes)}
            {...field('plotShape')}
          />
        )}
        {form.asksPlotSize && (
          <NumberField
            label={t.terms.plotSize}
            hint={sizesSome ? words.plotSizeHint : undefined}
            {...field('plotSizeM2')}
          />
        )}
        <UnitFields form={form} />
        {shrunk && (
          <Notice
            kind="warning"
            text={words.openUnitShrinks(shrunk.unit.name, format.brief('area', shrunk.areaHa))}
          />
        )}
        {projectHa > 0 && <Notice text={words.projectArea(format.brief('area', projectHa))} />}
      </Body>
      <Footer>
        {form.failure !== null && <Notice kind="danger" text={form.failure} />}
        <TaskControls task={task}>
          <Button label={words.importTrees(plan.totals.stems)} onPress={() => void save()} />
        </TaskControls>
      </Footer>
    </Screen>
  );
}

function UnitFields({ form }: { form: DetailsForm }): ReactElement | null {
  const locale = useLocale();
  const words = locale.t.importing;
  const { picker } = useServices();
  const attempt = useAttempt();
  const { field, newUnits, countedUnits } = form;
  const counts = countedUnits.length > 0;
  if (!counts && newUnits.length === 0) return null;

  const called = (name: string): string => (/^\d+$/.test(name) ? words.unitNumbered(name) : name);
  const fillFromFile = async (): Promise<void> => {
    const file = await picker.pick('spreadsheet');
    if (!file) return;
    const names = newUnits.map(({ name }) => name);
    const { areasHa, readIn } = await readAreaList(file, names, locale);
    areasHa.forEach((ha, name) =>
      field(`area ${name}`).onChange(locale.format.editable('area', ha)),
    );
    toast(words.areasFound(areasHa.size, readIn));
  };

  return (
    <Column gap="lg">
      {newUnits.length > 1 && (
        <Button
          kind="secondary"
          icon={FileSpreadsheet}
          label={words.areasFromFile}
          onPress={() => attempt(fillFromFile)}
        />
      )}
      {(counts ? countedUnits : newUnits).map((unit) => (
        <Inline key={unit.name} top gap="md">
          {!unit.existing && (
            <NumberField
              grow
              label={words.areaOf(called(unit.name))}
              {...field(`area ${unit.name}`)}
            />
          )}
          {counts && (
            <NumberField
              grow
              label={words.plotsOf(called(unit.name))}
              hint={words.plotsKnown(plotCodesOf(unit).size)}
              {...field(`plots ${unit.name}`)}
            />
          )}
        </Inline>
      ))}
    </Column>
  );
}
