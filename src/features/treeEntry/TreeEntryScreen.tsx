import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { keepsFocus } from '@/components/fields/focus';
import { Column, Inline } from '@/components/Flow';
import { LoadedScreen } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Body } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import { space, TOUCH_TARGET } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import { useWide } from '@/core/theme/useWide';
import { useServices } from '@/services/useServices';
import { useDatabase, useStored } from '@/workflows/useDatabase';

import { EntryCursor } from './EntryCursor';
import { EntryDetails, PreviousTree, type TreeExtras } from './EntryDetails';
import { EntryFrame } from './EntryFrame';
import { FigureLine } from './LiveFigures';
import { MarkStrip } from './MarkStrip';
import { MeasurementField } from './MeasurementField';
import { NumberPad } from './NumberPad';
import { SlendernessWarning } from './SlendernessWarning';
import { SpeciesStrip } from './SpeciesStrip';
import { readOpening, type Opening, type TreeAddress } from './surroundings';
import { TreeEditor } from './TreeEditor';

export function TreeEntryScreen({
  address,
  extras,
}: {
  address: TreeAddress;
  extras: TreeExtras;
}): ReactElement {
  // The address follows the editor from tree to tree; only the first one is read.
  const [first] = useState(address);
  const opening = useStored(['treeEntry', first], (sql) => readOpening(sql, first), { once: true });
  return (
    <LoadedScreen query={opening}>
      {(data) => <TreeEntry opening={data} extras={extras} />}
    </LoadedScreen>
  );
}

function TreeEntry({ opening, extras }: { opening: Opening; extras: TreeExtras }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const db = useDatabase();
  const { haptics } = useServices();
  const { border } = usePalette();
  const wide = useWide();
  const [editor] = useState(() => new TreeEditor(db, locale, opening));
  const [cursor] = useState(() => new EntryCursor(editor, haptics));
  const [writing, setWriting] = useState(false);
  const failure = useStore(editor.store, (state) => state.failure);

  useEffect(() => {
    // Android's Back hides the keyboard and leaves the focus in the notes.
    const hidden = Keyboard.addListener('keyboardDidHide', () => setWriting(false));
    const shown = Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
      setWriting(endCoordinates.height > TOUCH_TARGET * 2),
    );
    return () => [hidden, shown].forEach((listener) => listener.remove());
  }, []);

  const scroller = useRef<ScrollView>(null);
  useEffect(
    () =>
      editor.store.subscribe((state, earlier) => {
        if (state.tree.id === earlier.tree.id) return;
        scroller.current?.scrollTo({ y: 0, animated: false });
        cursor.startOnTree();
      }),
    [editor, cursor],
  );

  const details = (
    <EntryDetails editor={editor} cursor={cursor} extras={extras} onWriting={setWriting} />
  );
  return (
    <EntryFrame editor={editor}>
      <View style={styles.halves}>
        <View style={[styles.main, wide && styles.beside, { borderColor: border }]}>
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps={writing ? 'handled' : 'always'}
            contentContainerStyle={styles.padded}
          >
            <SpeciesStrip editor={editor} cursor={cursor} />
            <Inline top gap="md">
              <MeasurementField field="dbhCm" editor={editor} cursor={cursor} />
              <MeasurementField field="heightM" editor={editor} cursor={cursor} />
            </Inline>
            <FigureLine editor={editor} />
            <MarkStrip editor={editor} cursor={cursor} />
            <SlendernessWarning editor={editor} />
            <PreviousTree editor={editor} />
            {!wide && details}
          </ScrollView>
          <Column {...keepsFocus} style={[styles.padded, styles.dock, { borderColor: border }]}>
            {failure !== null && (
              <Notice
                kind="danger"
                text={t.trees.notSaved(failure)}
                action={{ label: t.common.tryAgain, onPress: () => void editor.save() }}
              />
            )}
            {(wide || !writing) && <NumberPad cursor={cursor} fields={editor.fields} />}
            <Button label={t.trees.nextTree} onPress={() => void cursor.advance('tree')} />
          </Column>
        </View>
        {wide && <Body>{details}</Body>}
      </View>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  halves: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  beside: { maxWidth: 520, borderRightWidth: 1 },
  padded: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  dock: { borderTopWidth: 1 },
});
