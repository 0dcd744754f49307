import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fonts, radius, space, TOUCH_TARGET, typeScale } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

import { Text } from '../Text';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps
  extends
    FieldFrameProps,
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  unit?: string;
  icon?: LucideIcon;
  /** A button inside the field, at its end. */
  trailing?: ReactNode;
  /** Headline-sized text, for the measurements of the day. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, hint, error, grow, unit, icon: Icon, trailing, large, ...rest } = props;
  const { onChange, onFocus, onBlur, ...input } = rest;
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const resting = focused ? palette.primary : palette.fieldBorder;
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, grow }}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          { backgroundColor: palette.card, borderColor: error ? palette.danger : resting },
        ]}
      >
        {Icon && <Icon size={20} color={palette.muted} />}
        <TextInput
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.muted}
          {...input}
          onChangeText={onChange}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            large && styles.large,
            input.multiline && styles.lines,
            { color: palette.text },
          ]}
        />
        {unit ? (
          <Text aria-hidden tone="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

/** Keeps whatever is typed; `readNumber` decides what it means. `signed` gets a keypad with a minus. */
export function NumberField({
  signed,
  ...field
}: TextFieldProps & { signed?: boolean }): ReactElement {
  return (
    <TextField
      keyboardType={signed ? 'numbers-and-punctuation' : 'decimal-pad'}
      autoComplete="off"
      autoCorrect={false}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 2,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  focused: { borderWidth: 3, padding: 0, paddingLeft: space.md - 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: {
    fontFamily: fonts.strong,
    fontSize: typeScale.figure.fontSize,
    fontVariant: ['tabular-nums'],
  },
  lines: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
  unit: { paddingRight: space.md },
});
