import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/core/i18n/useLocale';
import { radius, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import { choose } from '@/stores/prompts';

import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ChoiceFieldProps } from './ChoiceField';
import { FieldFrame } from './FieldFrame';

async function pick<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): Promise<void> {
  const chosen = await choose({
    title: label,
    options: options.map((option) => ({
      key: option,
      label: option.label,
      selected: option.value === value,
    })),
  });
  if (chosen) onChange(chosen.value);
}

const currentLabel = <Value,>({ options, value }: ChoiceFieldProps<Value>): string | undefined =>
  options.find((option) => option.value === value)?.label;

/** One of many options, chosen in a dialog. */
export function PickerField<Value>(field: ChoiceFieldProps<Value>): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const current = currentLabel(field) ?? t.common.choose;
  const borderColor = field.error ? palette.danger : palette.fieldBorder;
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}: ${current}`}
        onPress={() => void pick(field)}
        style={[styles.box, { backgroundColor: palette.card, borderColor }]}
      >
        <Text style={styles.current}>{current}</Text>
        <ChevronDown size={20} color={palette.muted} />
      </Touchable>
    </FieldFrame>
  );
}

/** The same choice as a settings row, with the current value on the right. */
export function PickerRow<Value>(field: ChoiceFieldProps<Value>): ReactElement {
  return (
    <ListRow
      title={field.label}
      detail={field.hint}
      value={currentLabel(field)}
      onPress={() => void pick(field)}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  current: { flex: 1, paddingVertical: space.sm },
});
