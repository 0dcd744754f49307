import type { ReactElement, ReactNode } from 'react';

import { Column } from '../Flow';
import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  /** Where the surroundings already say what the field is; a screen reader still hears the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

/** The label above a field, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  grow,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const message = error ?? hint;
  return (
    <Column gap="xs" grow={grow}>
      {!hideLabel && (
        <Text variant="secondary" strong>
          {label}
        </Text>
      )}
      {children}
      {message ? (
        <Text
          variant="secondary"
          role={error ? 'alert' : undefined}
          tone={error ? 'danger' : 'muted'}
        >
          {message}
        </Text>
      ) : null}
    </Column>
  );
}
