import {
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type PressableProps,
  type TextInputProps,
} from 'react-native';

import { leftForAnotherWindow } from '@/components/fields/focus';
import { Touchable } from '@/components/Touchable';
import { fonts, space, typeScale } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

import type { TreeColumn } from './columns';
import type { KeyPress, TableCursor } from './TableCursor';
import type { TableEditor } from './TableEditor';

export interface CellProps {
  index: number;
  column: TreeColumn;
  cursor: TableCursor;
  editor: TableEditor;
  /** Tab stops in one row only, so that it can leave the table. */
  tabbable: boolean;
}

interface FrameProps extends CellProps {
  control: RefObject<{ focus: () => void } | null>;
  /** What the cell itself does with a key. Answering true lets the focus move on. */
  keys: Record<string, (() => unknown) | undefined>;
  children: ReactNode;
}

function CellFrame(props: FrameProps): ReactElement {
  const { index, column, cursor, editor, control, keys, children } = props;
  useLayoutEffect(
    () => cursor.attach({ index, column: column.key }, { focus: () => control.current?.focus() }),
    [cursor, index, column.key, control],
  );
  const onKeyDownCapture = (press: KeyPress): void => {
    if (press.nativeEvent.isComposing) return;
    if (cursor.travelling) return press.preventDefault();
    const own = keys[press.key];
    const to = cursor.destination({ index, column: column.key }, press);
    if (!own && !to) return;
    press.preventDefault();
    press.stopPropagation();
    const move = (may: unknown): void => void (may === true && to && cursor.focus(to));
    const answer = own ? own() : editor.acceptTyped();
    if (answer instanceof Promise) void answer.then(move);
    else move(answer);
  };
  return (
    <View role="cell" style={column.size} {...{ onKeyDownCapture }}>
      {children}
    </View>
  );
}

interface InputCellProps
  extends
    CellProps,
    Pick<TextInputProps, 'inputMode' | 'maxLength' | 'placeholder' | 'onChangeText'> {
  label: string;
  value: string;
  problem?: 'warning' | 'danger';
  onEnter?: () => boolean | Promise<boolean>;
  onEscape?: () => void;
}

export function InputCell(props: InputCellProps): ReactElement {
  const { index, column, cursor, editor, tabbable, ...rest } = props;
  const { label, problem, onEnter, onEscape, ...input } = rest;
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const control = useRef<TextInput & { select?: () => void }>(null);
  const edge = problem ?? (focused ? 'primary' : null);
  return (
    <CellFrame {...props} control={control} keys={{ Enter: onEnter, Escape: onEscape }}>
      <TextInput
        {...input}
        ref={control}
        aria-label={label}
        aria-invalid={problem === 'danger'}
        tabIndex={tabbable ? 0 : -1}
        autoComplete="off"
        selectTextOnFocus={!column.wordy && Platform.OS !== 'web'}
        placeholderTextColor={palette.muted}
        onFocus={() => {
          // On the web `selectTextOnFocus` acts a moment late, and would swallow a quick digit.
          if (!column.wordy) control.current?.select?.();
          setFocused(true);
          cursor.arrived(index);
        }}
        onBlur={() => {
          setFocused(false);
          if (!leftForAnotherWindow()) void editor.acceptTyped();
        }}
        style={[
          styles.input,
          !column.wordy && styles.figure,
          { color: palette.text, borderColor: edge ? palette[edge] : 'transparent' },
          focused && problem === 'warning' && { borderColor: palette.primary },
        ]}
      />
    </CellFrame>
  );
}

interface ButtonCellProps extends CellProps, Pick<PressableProps, 'role' | 'aria-checked'> {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

export function ButtonCell(props: ButtonCellProps): ReactElement {
  const { index, column, cursor, editor, tabbable, label, onPress, ...button } = props;
  const { primary } = usePalette();
  const control = useRef<View>(null);
  const press = (): void => {
    cursor.arrived(index);
    onPress();
  };
  return (
    <CellFrame
      {...props}
      control={control}
      keys={{ ' ': press, Enter: props.role === 'checkbox' ? undefined : press }}
    >
      <Touchable
        {...button}
        ref={control}
        aria-label={label}
        tabIndex={tabbable ? 0 : -1}
        onPress={press}
        onFocus={() => cursor.arrived(index)}
        style={[styles.button, !column.wordy && styles.centred, { outlineColor: primary }]}
      />
    </CellFrame>
  );
}

const EDGE = 2;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.sm - EDGE,
    borderWidth: EDGE,
    fontFamily: fonts.regular,
    fontSize: typeScale.secondary.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  button: { flex: 1, minHeight: 0, paddingHorizontal: space.sm, outlineOffset: -EDGE },
  centred: { alignItems: 'center' },
});
