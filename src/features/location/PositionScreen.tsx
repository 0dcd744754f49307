import type { Href } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { FormScreen } from '@/components/FormScreen';
import { LoadedScreen } from '@/components/Loaded';
import { positionOf } from '@/core/geo/coordinates';
import { treeName } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { explainFailure } from '@/core/Refusal';
import { readPlot, updatePlot } from '@/db/plots';
import { readTree } from '@/db/treeQueries';
import { updateTree } from '@/db/trees';
import { NO_POSITION, type Position } from '@/model/fields';
import type { Plot } from '@/model/project';
import type { Tree } from '@/model/tree';
import { inform, toast } from '@/stores/prompts';
import { useEntryForm } from '@/workflows/forms/useEntryForm';
import { goBack } from '@/workflows/navigation';
import { useDatabase, useStored } from '@/workflows/useDatabase';
import { useDeletion } from '@/workflows/useDeletion';

import { positionEntries, positionFrom } from './positionEntries';
import { PositionFields } from './PositionFields';

interface PositionScreenProps {
  /** A plot's or a tree's. */
  id: string;
  /** Starts the GPS at once. */
  capture: boolean;
}

export function PositionScreen({ id, capture }: PositionScreenProps): ReactElement {
  const query = useStored(
    ['position', id],
    async (sql) => (await readPlot(sql, id)) ?? readTree(sql, id),
    { once: true },
  );
  return (
    <LoadedScreen query={query}>
      {(record) => <PositionForm record={record} capture={capture} />}
    </LoadedScreen>
  );
}

function PositionForm({
  record,
  capture,
}: {
  record: Plot | Tree;
  capture: boolean;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const db = useDatabase();
  const askToDelete = useDeletion();
  const [stored] = useState(positionOf(record));
  const [capturing, setCapturing] = useState(capture);
  const form = useEntryForm(positionEntries(stored));
  const isPlot = 'code' in record;
  const name = isPlot ? t.terms.plotNamed(record.code) : treeName(record, t);
  const back: Href = isPlot ? `/plot/${record.id}` : `/tree/${record.id}`;

  const store = (position: Position | typeof NO_POSITION): Promise<void> =>
    isPlot ? updatePlot(db, record, position) : updateTree(db, record, position);

  /** A first position is stored as it comes. One that would replace anything waits to be confirmed. */
  async function storeFirst(position: Position): Promise<boolean> {
    if (stored || form.changed) return false;
    return store(position).then(
      () => {
        toast(t.location.saved);
        goBack(back);
        return true;
      },
      (error: unknown) => {
        void inform(t.common.notDone, explainFailure(error, locale));
        return false;
      },
    );
  }

  const remove = (release: () => void): void =>
    askToDelete({
      title: t.location.deleteTitle,
      message: t.location.deleteMessage(name),
      remove: () => store(NO_POSITION),
      done: t.location.deleted,
      after() {
        release();
        goBack(back);
      },
    });

  return (
    <FormScreen
      title={t.location.positionOf(name)}
      back={back}
      form={{ ...form, busy: form.busy || capturing }}
      submitLabel={t.location.accept}
      onSubmit={() => form.submit((values) => store(positionFrom(values)))}
      deletion={stored ? { label: t.location.delete, onPress: remove } : undefined}
    >
      <PositionFields
        form={form}
        stored={stored}
        capturing={capturing}
        onCapturing={setCapturing}
        onCaptured={storeFirst}
      />
    </FormScreen>
  );
}
