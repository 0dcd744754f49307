import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';

import { space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

import { Card } from './Card';
import { Text } from './Text';

interface DialogProps {
  title: string;
  /** Escape, or Android's Back. A tap beside the dialog does nothing, so that no text is lost by it. */
  onClose: () => void;
  children: ReactNode;
}

/** Shown while mounted. iOS presents one dialog at a time, so do not prompt from inside one. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const { scrim } = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: scrim }]}>
        <Card flush style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  dialog: { width: '100%', maxWidth: 440, maxHeight: '86%' },
  content: { padding: space.lg, gap: space.md },
});
