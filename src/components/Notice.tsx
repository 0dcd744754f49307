import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

import { Inline } from './Flow';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  info: { Icon: Info, tone: 'primary' },
  success: { Icon: CircleCheck, tone: 'primary' },
  warning: { Icon: TriangleAlert, tone: 'warning' },
  danger: { Icon: CircleAlert, tone: 'danger' },
} as const;

interface NoticeProps {
  kind?: keyof typeof LOOKS;
  text: string;
  action?: { label: string; onPress: () => void };
}

/** A banner within a screen. */
export function Notice({ kind = 'info', text, action }: NoticeProps): ReactElement {
  const palette = usePalette();
  const { Icon, tone } = LOOKS[kind];
  const colors =
    tone === 'primary'
      ? { backgroundColor: palette.soft, borderColor: palette.soft }
      : { backgroundColor: palette.card, borderColor: palette[tone] };
  return (
    <Inline gap="md" role={kind === 'danger' ? 'alert' : undefined} style={[styles.notice, colors]}>
      <Icon size={20} color={palette[tone]} />
      <Inline grow wrap style={styles.body}>
        <Text variant="secondary" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="secondary" strong tone={tone} style={styles.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, borderWidth: 1, borderRadius: radius.field },
  body: { rowGap: 0 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: space.md },
  action: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
