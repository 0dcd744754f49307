import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { TOUCH_TARGET } from '@/core/theme/tokens';
import { readPlace } from '@/db/places';
import { countUnfinished } from '@/db/treeQueries';
import { readTreeLines, type TreeLine } from '@/db/treeWindow';
import type { TreePlace } from '@/model/tree';
import { useStored } from '@/workflows/useDatabase';

import { PAGE_ROWS } from './TableCursor';

interface TreeWindow {
  /** The index of the first line. */
  first: number;
  lines: TreeLine[];
  /** How many there are in all. */
  rows: number;
}

interface Windowing {
  query: UseQueryResult<TreeWindow>;
  rowHeight: number;
  onScroll: (offset: number) => void;
}

/** Reads only the trees in sight and a page on either side, so a place of any size costs the same. */
export function useTreeWindow(place: TreePlace): Windowing {
  const { height, fontScale } = useWindowDimensions();
  const [page, setPage] = useState(0);
  const rowHeight = Math.round(TOUCH_TARGET * Math.max(1, fontScale));
  const first = Math.max(0, page - 1) * PAGE_ROWS;
  const count = Math.ceil(height / rowHeight) + 3 * PAGE_ROWS;
  const query = useStored(
    ['treeWindow', place.unitId, place.plotId, first, count],
    async (sql) => {
      const now = await readPlace(sql, place);
      const { draft } = await countUnfinished(sql, place);
      const rows = ((now?.plot ?? now?.unit)?.treeCount ?? 0) + draft;
      return { first, rows, lines: await readTreeLines(sql, place, first, count) };
    },
    { keepPrevious: true },
  );
  return {
    query,
    rowHeight,
    onScroll: (offset) => setPage(Math.floor(offset / rowHeight / PAGE_ROWS)),
  };
}
