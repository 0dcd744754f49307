import type { ReactElement } from 'react';

import { CheckField } from '@/components/fields/CheckField';
import { Column } from '@/components/Flow';

interface TickListProps {
  /** What a screen reader calls the group. */
  label: string;
  items: readonly { key: string; label: string; hint?: string }[];
  leftOut: readonly string[];
  onChange: (leftOut: string[]) => void;
}

/** Things to include in a document, each ticked unless it was left out. */
export function TickList({ label, items, leftOut, onChange }: TickListProps): ReactElement {
  return (
    <Column gap="none" role="group" aria-label={label}>
      {items.map(({ key, ...item }) => (
        <CheckField
          key={key}
          {...item}
          value={!leftOut.includes(key)}
          onChange={(ticked) =>
            onChange(ticked ? leftOut.filter((other) => other !== key) : [...leftOut, key])
          }
        />
      ))}
    </Column>
  );
}
