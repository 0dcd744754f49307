import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import type { Task, TaskStep } from '@/workflows/useTask';

import { Button } from './Button';
import { Column } from './Flow';
import { Notice } from './Notice';
import { Text } from './Text';

export function ProgressBar({ label, fraction }: TaskStep): ReactElement {
  const { primary, border } = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <Column gap="sm">
      <Text variant="secondary" aria-live="polite">
        {label}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: border }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: primary }]} />
      </View>
    </Column>
  );
}

/** A task's progress with Cancel while it runs; otherwise its last failure and the button that starts it. */
export function TaskControls({
  task,
  children,
}: {
  task: Task;
  children: ReactElement;
}): ReactElement {
  const { t } = useLocale();
  return task.step ? (
    <>
      <ProgressBar {...task.step} />
      <Button kind="secondary" label={t.common.cancel} onPress={task.cancel} />
    </>
  ) : (
    <>
      {task.failure !== null && <Notice kind="danger" text={task.failure} />}
      {children}
    </>
  );
}

const styles = StyleSheet.create({ bar: { height: space.sm, borderRadius: 2 } });
