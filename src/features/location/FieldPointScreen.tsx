import { useState, type ReactElement, type ReactNode } from 'react';

import { Section } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/FormScreen';
import { LoadedScreen } from '@/components/Loaded';
import { parseCoordinate, positionOf } from '@/core/geo/coordinates';
import { useLocale } from '@/core/i18n/useLocale';
import type { Sql } from '@/db/database';
import {
  deleteFieldPoint,
  listFieldPoints,
  readFieldPoint,
  saveFieldPoint,
} from '@/db/fieldPoints';
import { readProject } from '@/db/projects';
import type { Position } from '@/model/fields';
import { nextName } from '@/model/naming';
import type { FieldPoint } from '@/model/place';
import { textEntry } from '@/workflows/forms/entries';
import { useEntryForm } from '@/workflows/forms/useEntryForm';
import { goBack } from '@/workflows/navigation';
import { useDatabase, useStored } from '@/workflows/useDatabase';
import { useDeletion } from '@/workflows/useDeletion';

import { positionEntries, positionFrom } from './positionEntries';
import { PositionFields } from './PositionFields';

/** A new point names its project, and as "lat,lon" either where it is or the map's centre. */
export type PointAddress = { id: string; project?: string; at?: string; centre?: string };

interface FieldPointScreenProps {
  address: PointAddress;
  photos: (point: FieldPoint) => ReactNode;
}

interface Opening {
  point: FieldPoint | null;
  projectId: string;
  labels: string[];
}

async function readOpening(sql: Sql, address: PointAddress): Promise<Opening | null> {
  const point = await readFieldPoint(sql, address.id);
  const project = await readProject(sql, point?.projectId ?? address.project ?? '');
  if (!project) return null;
  const others = point ? [] : await listFieldPoints(sql, project.id);
  return { point, projectId: project.id, labels: others.map(({ label }) => label) };
}

function placeIn(parameter = ''): Position | null {
  const [lat = '', lon = ''] = parameter.split(',');
  return positionOf({
    lat: parseCoordinate(lat, 'lat').value ?? null,
    lon: parseCoordinate(lon, 'lon').value ?? null,
    accuracyM: null,
  });
}

export function FieldPointScreen(props: FieldPointScreenProps): ReactElement {
  const { address } = props;
  const query = useStored(['point', address], (sql) => readOpening(sql, address), { once: true });
  return (
    <LoadedScreen query={query}>{(opening) => <PointForm {...props} {...opening} />}</LoadedScreen>
  );
}

function PointForm(props: FieldPointScreenProps & Opening): ReactElement {
  const { address, photos, point, projectId, labels } = props;
  const { t } = useLocale();
  const words = t.location.point;
  const db = useDatabase();
  const askToDelete = useDeletion();
  const [initial] = useState(point ? positionOf(point) : placeIn(address.at));
  const [capturing, setCapturing] = useState(false);
  const form = useEntryForm({
    label: textEntry(point?.label ?? nextName(labels, words.first)),
    ...positionEntries(initial),
  });
  const back = `/map?project=${projectId}` as const;

  const save = (): Promise<boolean> =>
    form.submit(({ label, ...place }) =>
      saveFieldPoint(db, { id: point?.id ?? db.newId(), projectId, label, ...positionFrom(place) }),
    );
  const deletion = point && {
    label: words.delete,
    onPress: (release: () => void) =>
      askToDelete({
        title: t.common.deleteNamed(point.label),
        message: words.deleteMessage,
        remove: () => deleteFieldPoint(db, point),
        done: words.deleted,
        after() {
          release();
          goBack(back);
        },
      }),
  };

  return (
    <FormScreen
      title={point ? point.label : words.newTitle}
      back={back}
      form={{ ...form, busy: form.busy || capturing }}
      submitLabel={point ? t.common.done : words.add}
      onSubmit={save}
      deletion={deletion ?? undefined}
    >
      <TextField label={words.label} selectTextOnFocus={!point} {...form.field('label')} />
      <PositionFields
        form={form}
        stored={point && initial}
        mapCentre={placeIn(address.centre)}
        capturing={capturing}
        onCapturing={setCapturing}
      />
      {point && <Section title={t.photos.title}>{photos(point)}</Section>}
    </FormScreen>
  );
}
