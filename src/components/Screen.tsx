import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/core/i18n/useLocale';
import { READING_WIDTH, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import { useWide } from '@/core/theme/useWide';
import { goBack } from '@/workflows/navigation';

import { IconButton } from './Button';
import { Column, Inline } from './Flow';
import { Text } from './Text';

interface ScreenProps {
  title: ReactNode;
  subtitle?: string;
  /** Where Back leads when there is no history. A tab's first screen has neither this nor `onClose`. */
  back?: Href;
  /** Back within the screen, such as to its previous step. */
  onBack?: () => void;
  /** Shows a cross in place of Back. */
  onClose?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The page and its header, clear of the status bar, the home bar and the keyboard. */
export function Screen({
  title,
  subtitle,
  back,
  onBack,
  onClose,
  actions,
  children,
}: ScreenProps): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const leave = onBack ?? (back ? () => goBack(back) : undefined);
  const firstInTab = !leave && !onClose;
  const clear = {
    backgroundColor: palette.page,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: firstInTab && !wide ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, clear]}>
      <Inline gap="none" style={[styles.header, { borderColor: palette.border }]}>
        {leave && <IconButton icon={ArrowLeft} label={t.common.back} onPress={leave} />}
        {onClose && <IconButton icon={X} label={t.common.close} onPress={onClose} />}
        <Column grow gap="none" style={firstInTab ? styles.tabTitle : styles.title}>
          <Text
            role="heading"
            aria-level={1}
            variant={firstInTab ? 'title' : 'heading'}
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" tone="muted" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Inline>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen's scrolling content. Forms and prose keep to a reading width; `wide` content uses it all. */
export function Body({ wide, children }: { wide?: boolean; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.body, !wide && styles.reading]}
    >
      {children}
    </ScrollView>
  );
}

/** Holds the screen's main action, fixed at the bottom. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { border } = usePalette();
  return (
    <View style={[styles.footer, { borderColor: border }]}>
      <Column gap="sm" style={[styles.footerContent, styles.reading]}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 56, paddingHorizontal: space.xs, borderBottomWidth: 1 },
  title: { padding: space.xs },
  tabTitle: { paddingHorizontal: space.md, paddingVertical: space.xs },
  body: { flexGrow: 1, padding: space.lg, gap: space.xl },
  reading: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
