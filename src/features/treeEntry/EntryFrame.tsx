import { useFocusEffect, useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { dotted, treeName } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { deleteTree } from '@/db/trees';
import { goBack, placeHref } from '@/workflows/navigation';
import { useAttempt } from '@/workflows/useAttempt';
import { useDatabase } from '@/workflows/useDatabase';
import { useDeletion } from '@/workflows/useDeletion';
import { useLeaveGuard } from '@/workflows/useLeaveGuard';

import type { NamedTree, TreeAddress } from './surroundings';
import type { TreeEditor } from './TreeEditor';

/** Tree entry's header, and what happens when the screen is covered, reloaded or left. */
export function EntryFrame({
  editor,
  children,
}: {
  editor: TreeEditor;
  children: ReactNode;
}): ReactElement {
  const { t } = useLocale();
  const db = useDatabase();
  const navigation = useNavigation<{ setParams: (address: TreeAddress) => void }>();
  const attempt = useAttempt();
  const askToDelete = useDeletion();
  const { store, place } = editor;
  const id = useStore(store, ({ leaving, tree }) => (leaving ?? tree).id);
  const name = useStore(store, ({ leaving, tree }) => treeName(leaving ?? tree, t));
  const before = useStore(store, (state) => state.before);
  const after = useStore(store, (state) => state.after);
  const stored = useStore(store, (state) => state.stored);
  const release = useLeaveGuard(useStore(store, ({ failure }) => failure !== null));

  useEffect(() => {
    // Off the path of "Next tree": the address matters only to a later reload.
    const timer = setTimeout(
      () => navigation.setParams({ id, unit: place.unitId, plot: place.plotId ?? '' }),
      60,
    );
    return () => clearTimeout(timer);
  }, [id, place, navigation]);
  useFocusEffect(
    useCallback(() => {
      void editor.refresh();
      return () => void editor.acceptTyped();
    }, [editor]),
  );
  const close = useEffectEvent(() => attempt(() => editor.close()));
  useEffect(() => () => close(), []);

  const visit = (other: NamedTree | null): void =>
    void (other && attempt(() => editor.visit(other)));
  const remove = (): void =>
    askToDelete({
      title: t.common.deleteNamed(name),
      message: t.trees.deleteMessage,
      remove: () => deleteTree(db, store.getState().tree),
      done: t.trees.deleted,
      after() {
        editor.forget();
        release();
        goBack(placeHref(place));
      },
    });

  return (
    <Screen
      title={name}
      subtitle={dotted(place.plot && t.terms.plotNamed(place.plot.code), place.unit.name)}
      back={placeHref(place)}
      actions={
        <>
          <IconButton
            icon={ChevronLeft}
            label={t.trees.earlierTree}
            disabled={!before}
            onPress={() => visit(before)}
          />
          <IconButton
            icon={ChevronRight}
            label={t.trees.laterTree}
            disabled={!after}
            onPress={() => visit(after)}
          />
          <IconButton icon={Trash} label={t.trees.delete} disabled={!stored} onPress={remove} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
