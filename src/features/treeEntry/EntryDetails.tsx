import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { TextField } from '@/components/fields/TextField';
import { Column, Inline } from '@/components/Flow';
import { RowGroup } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { TreeRow } from '@/components/TreeRow';
import { useLocale } from '@/core/i18n/useLocale';
import type { PlaceDetails } from '@/db/places';
import { TEXT_LIMITS } from '@/model/limits';
import { useAttempt } from '@/workflows/useAttempt';

import type { EntryCursor } from './EntryCursor';
import { CarbonFigures, Coefficients } from './LiveFigures';
import { MeasurementField } from './MeasurementField';
import type { TreeEditor } from './TreeEditor';

/** What other features add to a stored tree: taper, position and photos. */
export type TreeExtras = (treeId: string, place: PlaceDetails) => ReactNode;

interface EntryDetailsProps {
  editor: TreeEditor;
  cursor: EntryCursor;
  extras: TreeExtras;
  /** The notes use the system's keyboard, which takes the number pad's place. */
  onWriting: (writing: boolean) => void;
}

/** Everything that most trees do without. */
export function EntryDetails({
  editor,
  cursor,
  extras,
  onWriting,
}: EntryDetailsProps): ReactElement {
  const { t } = useLocale();
  const { store, place } = editor;
  const notes = useStore(store, ({ tree }) => tree.notes);
  const storedId = useStore(store, ({ tree, stored }) => (stored ? tree.id : null));
  return (
    <Column gap="lg">
      <Inline top gap="md">
        {place.project.heightKind === 'total' && (
          <MeasurementField field="merchHeightM" editor={editor} cursor={cursor} />
        )}
        <MeasurementField field="number" editor={editor} cursor={cursor} />
      </Inline>
      <TextField
        multiline
        label={t.terms.notes}
        maxLength={TEXT_LIMITS.notes}
        value={notes}
        onChange={(text) => editor.change({ notes: text })}
        onFocus={() => onWriting(true)}
        onBlur={() => onWriting(false)}
      />
      {storedId === null ? (
        <Text variant="secondary" tone="muted">
          {t.trees.extrasLater}
        </Text>
      ) : (
        <Column key={storedId} gap="lg">
          {extras(storedId, place)}
        </Column>
      )}
      <CarbonFigures editor={editor} />
      <Coefficients editor={editor} />
    </Column>
  );
}

export function PreviousTree({ editor }: { editor: TreeEditor }): ReactNode {
  const attempt = useAttempt();
  const before = useStore(editor.store, (state) => state.before);
  if (!before) return null;
  return (
    <RowGroup>
      <TreeRow
        {...before}
        project={editor.place.project}
        onPress={() => attempt(() => editor.visit(before))}
      />
    </RowGroup>
  );
}
