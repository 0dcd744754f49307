import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface ChoiceFieldProps<Value> extends FieldFrameProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few options, all in view. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...frame
}: ChoiceFieldProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <FieldFrame {...frame}>
      <View
        role="radiogroup"
        aria-label={frame.label}
        style={[
          styles.group,
          { borderColor: palette.fieldBorder, backgroundColor: palette.border },
        ]}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.option, { backgroundColor: chosen ? palette.primary : palette.card }]}
            >
              {chosen && <Check size={16} color={palette.onPrimary} />}
              <Text
                variant="secondary"
                strong
                align="center"
                tone={chosen ? 'onPrimary' : 'text'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderWidth: 1,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
  },
  label: { flexShrink: 1 },
});
