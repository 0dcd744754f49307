import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

import { Card } from './Card';
import { Column, Inline } from './Flow';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: ReactNode;
  detail?: ReactNode;
  /** Badges, after the title. */
  marks?: ReactNode;
  /** The current setting or a figure, on the right. */
  value?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?: () => void;
  disabled?: boolean;
  /** Buttons of their own, in place of the chevron. */
  actions?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, detail, marks, value, icon: Icon, tone, onPress, disabled, actions } = props;
  const palette = usePalette();
  const content = (
    <>
      {Icon && <Icon size={22} color={palette[tone ?? 'primary']} />}
      <Column grow gap="none">
        <Inline wrap style={styles.title}>
          <Text tone={tone} style={styles.shrink}>
            {title}
          </Text>
          {marks}
        </Inline>
        {detail ? (
          <Text variant="secondary" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text numeric tone={onPress ? 'muted' : 'text'} align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {onPress && !actions && <ChevronRight size={20} color={palette.muted} />}
    </>
  );
  return (
    <Inline
      gap="none"
      style={[styles.row, { backgroundColor: palette.card, borderColor: palette.border }]}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} disabled={disabled} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </Inline>
  );
}

/** Rows in a card. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      <View style={styles.hideLastLine}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  title: { rowGap: 0 },
  shrink: { flexShrink: 1 },
  value: { maxWidth: '50%' },
  hideLastLine: { marginBottom: -1 },
});
