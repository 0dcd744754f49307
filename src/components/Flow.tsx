import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/core/theme/tokens';
import { useWide } from '@/core/theme/useWide';

interface FlowProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one below the other. */
export function Column({ gap = 'md', grow, style, ...rest }: FlowProps): ReactElement {
  return (
    <View {...rest} style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} />
  );
}

/** Children side by side. */
export function Inline({
  gap = 'sm',
  wrap,
  top,
  style,
  ...rest
}: FlowProps & { wrap?: boolean; top?: boolean }): ReactElement {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.inline, wrap && styles.wrap, top && styles.top, style]}
    />
  );
}

/** Two parts next to each other on a desk, and one below the other on a phone. */
export function Halves({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const wide = useWide();
  return (
    <Column gap="xl" style={wide && [styles.inline, styles.top]}>
      <Column gap="xl" grow={wide}>
        {first}
      </Column>
      <Column gap="xl" grow={wide}>
        {second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
