import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '@/components/Button';
import { leftForAnotherWindow } from '@/components/fields/focus';
import { NumberField, type TextFieldProps } from '@/components/fields/TextField';
import { Inline } from '@/components/Flow';
import { useLocale } from '@/core/i18n/useLocale';
import { explainFailure } from '@/core/Refusal';
import { deleteTaperPoint, saveTaperPoint } from '@/db/taperPoints';
import { LIMITS } from '@/model/limits';
import type { Project } from '@/model/project';
import type { TaperPoint, Tree } from '@/model/tree';
import { numberEntry } from '@/workflows/forms/entries';
import { useDatabase } from '@/workflows/useDatabase';
import { useDeletion } from '@/workflows/useDeletion';
import { useLeaveGuard } from '@/workflows/useLeaveGuard';

type Texts = Partial<Record<'height' | 'diameter', string>>;

interface PointRowProps {
  tree: Tree;
  measure: Project['stemMeasure'];
  /** Left out on the row that adds a point. */
  point?: TaperPoint;
  labels: [height: string, diameter: string];
}

/** A height and a diameter. A stored point is saved on leaving either, a new one on leaving its diameter. */
export function PointRow({ tree, measure, point, labels }: PointRowProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const db = useDatabase();
  const askToDelete = useDeletion();
  const heightInput = useRef<TextInput>(null);
  const diameterInput = useRef<TextInput>(null);
  const [typed, setTyped] = useState<Texts>({});
  const [errors, setErrors] = useState<Texts>({});
  // A blur must not send text again that is on its way, or that has just been refused.
  const sent = useRef<Texts>(null);
  const unsaved = point ? Object.keys(typed).length > 0 : Boolean(typed.height || typed.diameter);
  useLeaveGuard(unsaved);

  const entries = {
    height: numberEntry(point?.heightM ?? null, { quantity: 'length', range: LIMITS.taperHeightM }),
    diameter: numberEntry(point?.diameterCm ?? null, {
      quantity: measure,
      range: LIMITS.taperDiameterCm,
    }),
  };
  const textOf = (key: keyof Texts): string => typed[key] ?? entries[key].start(locale);

  /** Unless the user `insists`, a new row waits quietly for its other half. */
  const save = (insists: boolean): boolean => {
    const refused = errors.height !== undefined;
    if (!unsaved || (sent.current === typed && !(insists && refused))) return true;
    const height = entries.height.read(textOf('height'), locale);
    const diameter = entries.diameter.read(textOf('diameter'), locale);
    const shown = (key: keyof Texts, error?: string): string | undefined =>
      insists || point || typed[key] ? error : undefined;
    setErrors({
      height: shown('height', height.error),
      diameter: shown('diameter', diameter.error),
    });
    if (height.value === undefined || diameter.value === undefined) return false;

    sent.current = typed;
    setTyped({});
    const ids = { id: point?.id ?? db.newId(), projectId: tree.projectId, treeId: tree.id };
    saveTaperPoint(db, { ...ids, heightM: height.value, diameterCm: diameter.value }).catch(
      (error: unknown) => {
        setTyped((since) => (Object.keys(since).length > 0 ? since : typed));
        setErrors({ height: explainFailure(error, locale) });
      },
    );
    return true;
  };
  const saveAndGoOn = (): void => {
    if (save(true) && !point) heightInput.current?.focus();
  };
  const field = (key: keyof Texts): Omit<TextFieldProps, 'label'> => ({
    grow: true,
    hideLabel: true,
    blurOnSubmit: false,
    unit: entries[key].unit?.(locale),
    value: textOf(key),
    error: errors[key],
    onChange: (text) => setTyped((all) => ({ ...all, [key]: text })),
  });
  const onBlur = (): void => void (leftForAnotherWindow() || save(false));
  const name = point ? t.taper.pointAt(format.brief('length', point.heightM)) : '';

  return (
    <Inline top>
      <NumberField
        {...field('height')}
        ref={heightInput}
        label={labels[0]}
        onBlur={point && onBlur}
        onSubmitEditing={() => diameterInput.current?.focus()}
      />
      <NumberField
        {...field('diameter')}
        ref={diameterInput}
        label={labels[1]}
        onBlur={onBlur}
        onSubmitEditing={saveAndGoOn}
      />
      {point ? (
        <IconButton
          icon={X}
          tone="muted"
          label={t.common.removeNamed(name)}
          onPress={() =>
            askToDelete({
              title: t.common.deleteNamed(name),
              message: t.taper.deletePointMessage,
              remove: () => deleteTaperPoint(db, point),
              done: t.taper.pointDeleted,
            })
          }
        />
      ) : (
        <IconButton icon={Plus} tone="primary" label={t.taper.addPoint} onPress={saveAndGoOn} />
      )}
    </Inline>
  );
}
