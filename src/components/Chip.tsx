import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given, the chip is a checkbox; left out, a small button. */
  selected?: boolean;
  icon?: LucideIcon;
  italic?: boolean;
  /** What a screen reader says, where the label is abbreviated. */
  spoken?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  italic,
  spoken,
  disabled,
}: ChipProps): ReactElement {
  const palette = usePalette();
  const Icon = selected ? Check : icon;
  const tone = selected ? 'onPrimary' : 'text';
  const colors = selected
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.card, borderColor: palette.fieldBorder };
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={spoken}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, colors]}
    >
      {Icon && <Icon size={16} color={palette[tone]} />}
      <Text variant="secondary" strong italic={italic} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface BadgeProps {
  label: string;
  tone?: 'primary' | 'muted' | 'warning' | 'danger';
}

export function Badge({ label, tone = 'primary' }: BadgeProps): ReactElement {
  const palette = usePalette();
  const colors =
    tone === 'primary'
      ? { backgroundColor: palette.soft, borderColor: palette.soft }
      : { borderColor: palette[tone] };
  return (
    <View style={[styles.badge, colors]}>
      <Text variant="caption" strong tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
});
