import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { leftForAnotherWindow } from '@/components/fields/focus';
import { NumberField } from '@/components/fields/TextField';
import { useLocale } from '@/core/i18n/useLocale';
import type { TreeField } from '@/workflows/trees/treeFields';

import type { EntryCursor } from './EntryCursor';
import type { TreeEditor } from './TreeEditor';

interface MeasurementFieldProps {
  field: TreeField;
  editor: TreeEditor;
  cursor: EntryCursor;
}

/** A real text input that takes its digits from the number pad or a keyboard. */
export function MeasurementField({ field, editor, cursor }: MeasurementFieldProps): ReactElement {
  const { t } = useLocale();
  const { fields, store } = editor;
  const text = useStore(store, ({ tree }) => fields.text(tree, field));
  const typing = useStore(store, ({ tree }) => tree.draft?.[field] !== undefined);
  const stored = useStore(store, ({ tree }) => fields.written(tree, field));
  const error = useStore(store, ({ errors }) => errors[field]);
  const [first] = useState(() => cursor.store.getState().field === field);
  const kept = typing && stored !== null ? t.trees.stillStored(stored) : undefined;
  return (
    <NumberField
      grow
      large={field === 'dbhCm' || field === 'heightM'}
      ref={(input) => cursor.attach(field, input)}
      label={fields.label(field)}
      unit={fields.unit(field)}
      value={text}
      error={error && kept ? `${error} ${kept}` : error}
      hint={kept}
      autoFocus={first}
      inputMode="none"
      selectTextOnFocus={!typing && text !== ''}
      blurOnSubmit={false}
      onChange={(typed) => editor.type(field, typed)}
      onFocus={() => cursor.store.setState({ field })}
      onBlur={() => leftForAnotherWindow() || editor.leaveField(field)}
      onSubmitEditing={() => cursor.enter(field)}
    />
  );
}
