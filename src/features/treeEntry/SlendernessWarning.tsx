import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import { useLocale } from '@/core/i18n/useLocale';
import { oddSlenderness } from '@/forestry/tree';

import type { TreeEditor } from './TreeEditor';
import { useTypedTree } from './useTypedTree';

/** Long enough that the "2" on the way to "25" raises no warning. */
const PAUSE_MS = 900;

export function SlendernessWarning({ editor }: { editor: TreeEditor }): ReactNode {
  const { t } = useLocale();
  const tree = useTypedTree(editor);
  const typing = useStore(editor.store, (state) => state.tree.draft !== null);
  const odd = tree.dead ? null : oddSlenderness(tree, editor.place.project.heightKind);
  const [settled, setSettled] = useState(odd);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(odd), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [odd]);
  if (!odd || (typing && odd !== settled)) return null;
  return <Notice kind="warning" text={t.trees.slenderness[odd]} />;
}
