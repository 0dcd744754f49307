import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/core/theme/usePalette';

import { Card } from './Card';
import { Badge } from './Chip';
import { Column, Inline } from './Flow';
import { Text } from './Text';

interface ExportCardProps {
  icon: LucideIcon;
  title: string;
  /** The kind of file: "PDF". */
  badge: string;
  text: string;
  /** The card's button, or its task's controls. */
  children: ReactNode;
}

/** One kind of file on a project's Export tab. */
export function ExportCard({
  icon: Icon,
  title,
  badge,
  text,
  children,
}: ExportCardProps): ReactElement {
  const { primary } = usePalette();
  return (
    <Card>
      <Column gap="sm">
        <Inline gap="md">
          <Icon size={24} color={primary} />
          <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
          <Badge label={badge} />
        </Inline>
        <Text variant="secondary" tone="muted">
          {text}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
