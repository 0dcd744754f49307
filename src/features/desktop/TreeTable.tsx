import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SearchField } from '@/components/fields/SearchField';
import { Column, Inline } from '@/components/Flow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import type { PlaceDetails } from '@/db/places';
import { findTreeIndex } from '@/db/treeWindow';
import { treeFields } from '@/workflows/trees/treeFields';
import { useAttempt } from '@/workflows/useAttempt';
import { useDatabase } from '@/workflows/useDatabase';
import { useLeaveGuard } from '@/workflows/useLeaveGuard';

import { PAGE_ROWS, TableCursor } from './TableCursor';
import { TableEditor } from './TableEditor';
import { TreeGrid } from './TreeGrid';

/** A place's trees as a table that is edited from the keyboard. */
export function TreeTable({ place }: { place: PlaceDetails }): ReactElement {
  const { language, format } = useLocale();
  const { unitId, plotId, project } = place;
  // An editor reads and words its cells for these, so a change in any starts a new one.
  const terms = [
    unitId,
    plotId,
    project.stemMeasure,
    project.heightKind,
    language,
    format.locale,
    format.system,
  ];
  return <EditedTable key={terms.join()} place={place} />;
}

function EditedTable({ place }: { place: PlaceDetails }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const db = useDatabase();
  const [editor] = useState(() => new TableEditor(db, locale, treeFields(place.project, locale)));
  const [cursor] = useState(() => new TableCursor());
  const { treeCount } = place.plot ?? place.unit;
  useFocusEffect(useCallback(() => () => void editor.release(), [editor]));
  return (
    <Column grow gap="none">
      <Inline style={styles.bar}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.count}>
          {t.terms.treeCount(treeCount)}
        </Text>
        {treeCount > PAGE_ROWS && <TreeFinder place={place} cursor={cursor} />}
      </Inline>
      <TreeGrid place={place} editor={editor} cursor={cursor} />
      <StatusLine editor={editor} hint={treeCount > 0 ? t.desktop.keys : ''} />
    </Column>
  );
}

function TreeFinder({ place, cursor }: { place: PlaceDetails; cursor: TableCursor }): ReactElement {
  const { t } = useLocale();
  const db = useDatabase();
  const attempt = useAttempt();
  const [number, setNumber] = useState('');
  const [missed, setMissed] = useState<string | null>(null);
  async function find(): Promise<void> {
    const digits = number.replace(/\D/g, '');
    const index = await db.read((sql) => findTreeIndex(sql, place, Number(digits)));
    setMissed(index === null ? number : null);
    if (index !== null) cursor.focus({ index, column: 'dbhCm' });
  }
  return (
    <View style={styles.finder}>
      <SearchField
        label={t.plots.findTree}
        inputMode="numeric"
        selectTextOnFocus
        blurOnSubmit={false}
        value={number}
        error={missed === number ? t.plots.noSuchTree : undefined}
        onChange={setNumber}
        onSubmitEditing={() => attempt(find)}
      />
    </View>
  );
}

function StatusLine({ editor, hint }: { editor: TableEditor; hint: string }): ReactElement {
  const { t } = useLocale();
  const refusal = useStore(editor.store, (state) => state.refusal);
  const failure = useStore(editor.store, (state) => state.failure);
  useLeaveGuard(failure !== null);
  return (
    <Column gap="sm" style={styles.bar}>
      {failure !== null && (
        <Notice
          kind="danger"
          text={t.trees.notSaved(failure)}
          action={{ label: t.common.tryAgain, onPress: () => void editor.save() }}
        />
      )}
      {refusal ? (
        <Notice kind="danger" text={refusal.message} />
      ) : (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  count: { flexGrow: 1, flexShrink: 0, paddingVertical: space.sm },
  finder: { width: 300, flexShrink: 1 },
});
