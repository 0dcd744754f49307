import { useRef, useState } from 'react';

import { useLocale } from '@/core/i18n/useLocale';
import { explainFailure } from '@/core/Refusal';

import type { Entry } from './entries';

type Entries = Record<string, Entry<unknown, unknown>>;
type InputOf<One> = One extends Entry<infer Input, unknown> ? Input : never;
export type ValuesOf<All extends Entries> = {
  [Key in keyof All]: Exclude<ReturnType<All[Key]['read']>['value'], undefined>;
};

/** Spread into a field component. */
interface FieldBinding<Input> {
  value: Input;
  onChange: (input: Input) => void;
  onBlur: () => void;
  error: string | undefined;
  unit: string | undefined;
}

export interface FormStatus {
  changed: boolean;
  busy: boolean;
  /** Why the last submit did not go through. */
  failure: string | null;
}

export interface EntryForm<All extends Entries> extends FormStatus {
  field: <Key extends keyof All & string>(key: Key) => FieldBinding<InputOf<All[Key]>>;
  /** The values that can be read right now. */
  values: Partial<ValuesOf<All>>;
  /** Saves if every entry can be read, and resolves to whether that succeeded. */
  submit: (save: (values: ValuesOf<All>) => Promise<unknown>) => Promise<boolean>;
}

/** A form whose fields hold text in the user's units and yield stored values. */
export function useEntryForm<All extends Entries>(entries: All): EntryForm<All> {
  const locale = useLocale();
  const [edits, setEdits] = useState<Record<string, unknown>>({});
  const [visited, setVisited] = useState<Record<string, boolean>>({});
  const [failure, setFailure] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const saving = useRef(false);

  const keys = Object.keys(entries);
  const inputOf = (key: string): unknown =>
    key in edits ? edits[key] : entries[key]!.start(locale);
  const readings = new Map(keys.map((key) => [key, entries[key]!.read(inputOf(key), locale)]));
  const values = Object.fromEntries(
    keys.map((key) => [key, readings.get(key)?.value]),
  ) as ValuesOf<All>;

  return {
    values,
    busy,
    failure,
    changed: Object.keys(edits).some((key) => edits[key] !== entries[key]?.start(locale)),
    field: (key) => ({
      value: inputOf(key) as never,
      unit: entries[key]!.unit?.(locale),
      error: visited[key] ? readings.get(key)?.error : undefined,
      onBlur: () => setVisited((all) => (key in edits ? { ...all, [key]: true } : all)),
      onChange(input) {
        setEdits((all) => ({ ...all, [key]: input }));
        setFailure(null);
      },
    }),
    async submit(save) {
      if (saving.current) return false;
      if (keys.some((key) => readings.get(key)?.error)) {
        setVisited(Object.fromEntries(keys.map((key) => [key, true])));
        setFailure(locale.t.common.checkFields);
        return false;
      }
      saving.current = true;
      setBusy(true);
      const problem = await save(values).then(
        () => null,
        (error: unknown) => explainFailure(error, locale),
      );
      saving.current = false;
      setBusy(false);
      setFailure(problem);
      return problem === null;
    },
  };
}
