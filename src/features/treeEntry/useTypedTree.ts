import { useStore } from 'zustand';

import type { Tree } from '@/model/tree';

import type { TreeEditor } from './TreeEditor';

/** The tree as it would be if its half-typed diameter and height were accepted now. */
export function useTypedTree({ store, fields }: TreeEditor): Tree {
  const stored = useStore(store, ({ tree }) => tree);
  return (['dbhCm', 'heightM'] as const).reduce(
    (tree, field) =>
      tree.draft?.[field] ? { ...tree, ...fields.accept(tree, field, null).value } : tree,
    stored,
  );
}
