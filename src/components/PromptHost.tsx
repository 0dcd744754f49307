import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/core/i18n/useLocale';
import { radius, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import { usePrompts, type TickList } from '@/stores/prompts';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { CheckField } from './fields/CheckField';
import { Column } from './Flow';
import { Text } from './Text';

const TOAST_MS = 3500;
/** Above a footer and the tab bar. */
const TOAST_BOTTOM = 140;

/** Shows what `choose`, `confirm`, `inform` and `toast` ask for. */
export function PromptHost(): ReactElement {
  return (
    <>
      <QuestionDialog />
      <ToastMessage />
    </>
  );
}

function QuestionDialog(): ReactNode {
  const { common } = useLocale().t;
  const question = usePrompts((state) => state.question);
  if (!question) return null;
  const { title, message, options, ticks, dismissLabel, answer } = question;
  return (
    <Dialog title={title} onClose={() => answer(null)}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {ticks && <Ticks key={title} {...ticks} />}
      <Column gap="sm">
        {options.map(({ key, label, kind, selected }, index) => (
          <Button
            key={index}
            label={label}
            kind={kind ?? (selected ? 'primary' : 'secondary')}
            icon={selected ? Check : undefined}
            onPress={() => answer(key)}
          />
        ))}
        <Button
          kind="quiet"
          label={dismissLabel ?? (options.length > 0 ? common.cancel : common.close)}
          onPress={() => answer(null)}
        />
      </Column>
    </Dialog>
  );
}

function Ticks({ items, ticked, onChange }: TickList): ReactElement {
  const [ids, setIds] = useState(ticked);
  return (
    <Column gap="none">
      {items.map(({ id, label, hint }) => (
        <CheckField
          key={id}
          label={label}
          hint={hint}
          value={ids.includes(id)}
          onChange={(on) => {
            const next = on ? [...ids, id] : ids.filter((other) => other !== id);
            setIds(next);
            onChange(next);
          }}
        />
      ))}
    </Column>
  );
}

function ToastMessage(): ReactElement {
  const toast = usePrompts((state) => state.toast);
  const { text } = usePalette();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => usePrompts.setState({ toast: null }), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View role="status" style={[styles.dock, { bottom: bottom + TOAST_BOTTOM }]}>
      {toast && (
        <View style={[styles.toast, { backgroundColor: text }]}>
          <Text tone="onPrimary">{toast.text}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
  },
});
