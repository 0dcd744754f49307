import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TaskControls } from '@/components/Progress';
import { Footer, Screen } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import { listOwnSpecies } from '@/db/ownSpecies';
import { useServices } from '@/services/useServices';
import { goBack } from '@/workflows/navigation';
import { loadCatalog } from '@/workflows/species/loadCatalog';
import { useDatabase, useStored } from '@/workflows/useDatabase';
import { useLeaveGuard } from '@/workflows/useLeaveGuard';
import { useTask } from '@/workflows/useTask';

import { exportSpecies } from './species/exportSpecies';
import { readSpeciesList, type SpeciesList } from './species/readSpeciesList';
import { interpretSpeciesList, SPECIES_LIST, type SpeciesLayout } from './species/speciesLayout';
import { ColumnsStep } from './steps/ColumnsStep';
import { SpeciesPreview } from './steps/SpeciesPreview';
import { useListFile, type ListFile } from './steps/useListFile';

const close = (): void => goBack('/catalog');

/** Imports the user's own species from a spreadsheet, and exports them to one. */
export function SpeciesListScreen(): ReactElement {
  const words = useLocale().t.importing;
  const { file, opening, pick } = useListFile(SPECIES_LIST, interpretSpeciesList);
  if (file) return <Steps file={file} />;
  return (
    <Screen title={words.speciesTitle} onClose={close}>
      <EmptyState drawing="forest" title={words.speciesIntroTitle} text={words.speciesIntro}>
        <ExportButton />
      </EmptyState>
      <Footer>
        <TaskControls task={opening}>
          <Button label={words.chooseFile} onPress={pick} />
        </TaskControls>
      </Footer>
    </Screen>
  );
}

function ExportButton(): ReactElement | null {
  const locale = useLocale();
  const words = locale.t.importing;
  const { outbox } = useServices();
  const task = useTask();
  const own = useStored(['speciesToExport'], listOwnSpecies).data ?? [];
  if (own.length === 0) return null;

  const send = (): void =>
    task.start(async (report) => {
      await report({ label: words.writing, fraction: 0.2 });
      await exportSpecies(outbox, own, locale);
    });
  return (
    <TaskControls task={task}>
      <Button
        kind="secondary"
        icon={Share}
        label={words.exportSpecies(own.length)}
        onPress={send}
      />
    </TaskControls>
  );
}

function Steps({ file }: { file: ListFile<SpeciesLayout> }): ReactElement {
  const locale = useLocale();
  const db = useDatabase();
  const [list, setList] = useState<SpeciesList | null>(null);
  const release = useLeaveGuard(file.isAnswered);

  const prepare = async (layout: SpeciesLayout): Promise<SpeciesList> => {
    const [catalog, own] = await Promise.all([loadCatalog(), db.read(listOwnSpecies)]);
    return readSpeciesList(layout, { catalog, own, newId: db.newId }, locale);
  };

  if (!list) return <ColumnsStep file={file} prepare={prepare} onPrepared={setList} />;
  return (
    <SpeciesPreview
      fileName={file.name}
      list={list}
      onBack={() => setList(null)}
      onImported={() => {
        release();
        close();
      }}
    />
  );
}
