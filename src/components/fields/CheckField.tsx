import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

import { Column } from '../Flow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface CheckFieldProps {
  label: string;
  hint?: string;
  /** A figure at the end of the line. */
  figure?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function CheckField({
  label,
  hint,
  figure,
  value,
  onChange,
  disabled,
}: CheckFieldProps): ReactElement {
  const palette = usePalette();
  const colors = value
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.card, borderColor: palette.fieldBorder };
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <View style={[styles.box, colors]}>
        {value && <Check size={18} strokeWidth={3} color={palette.onPrimary} />}
      </View>
      <Column grow gap="none">
        <Text>{label}</Text>
        {hint ? (
          <Text variant="secondary" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {figure ? <Text numeric>{figure}</Text> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 6,
  },
});
