import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { ListRow, RowGroup } from '@/components/ListRow';
import { useLocale } from '@/core/i18n/useLocale';

import type { Remark } from '../tables/listRows';

const FIRST_ROWS = 5;
const MORE_ROWS = 200;

interface CountedRowsProps<Item> {
  title: string;
  note?: string;
  items: readonly Item[];
  children: (item: Item, index: number) => ReactElement;
}

/** A counted section of rows that shows a part at a time, and nothing when it has none. */
export function CountedRows<Item>({
  title,
  note,
  items,
  children,
}: CountedRowsProps<Item>): ReactNode {
  const { t, format } = useLocale();
  const [limit, setLimit] = useState(FIRST_ROWS);
  if (items.length === 0) return null;
  return (
    <Section title={`${title} (${format.number(items.length)})`} note={note}>
      <RowGroup>
        {items.slice(0, limit).map(children)}
        {items.length > limit && (
          <Button
            kind="quiet"
            label={t.common.showMore(items.length - limit)}
            onPress={() => setLimit(limit + MORE_ROWS)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function RemarkList({
  title,
  remarks,
}: {
  title: string;
  remarks: readonly Remark[];
}): ReactElement {
  const words = useLocale().t.importing;
  return (
    <CountedRows title={title} items={remarks}>
      {({ row, text }, index) => <ListRow key={index} title={words.rowNamed(row)} detail={text} />}
    </CountedRows>
  );
}
