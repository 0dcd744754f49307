import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'soft', ink: 'primary' },
  quiet: { fill: null, ink: 'primary' },
  danger: { fill: 'danger', ink: 'onPrimary' },
  quietDanger: { fill: null, ink: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LOOKS;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Icon,
  disabled,
  busy,
  grow,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, ink } = LOOKS[kind];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, grow && styles.grow, fill && { backgroundColor: palette[fill] }]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {Icon && !busy && <Icon size={20} color={palette[ink]} />}
      <Text strong tone={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> & {
  icon: LucideIcon;
  tone?: Tone;
};

/** `label` is what a screen reader says. */
export function IconButton({
  label,
  onPress,
  disabled,
  icon: Icon,
  tone = 'text',
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.icon}>
      <Icon size={22} color={palette[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center', borderRadius: radius.field },
});
