import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

import { Column, Inline } from './Flow';
import { Text } from './Text';

/** `flush` leaves out the padding, for rows and tables that run to the edge. */
export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }): ReactElement {
  const { card, border } = usePalette();
  return (
    <View
      {...rest}
      style={[
        styles.card,
        !flush && styles.padded,
        { backgroundColor: card, borderColor: border },
        style,
      ]}
    />
  );
}

interface SectionProps {
  title: string;
  /** A sentence below the content. */
  note?: string;
  /** A control at the end of the heading's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, note, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Inline>
        <Text
          role="heading"
          aria-level={2}
          variant="secondary"
          strong
          tone="muted"
          style={styles.title}
        >
          {title}
        </Text>
        {action}
      </Inline>
      {children}
      {note ? (
        <Text variant="secondary" tone="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  title: { flex: 1 },
});
