import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/core/theme/tokens';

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

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
