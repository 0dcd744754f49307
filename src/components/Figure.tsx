import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Flow';
import { Text } from './Text';

interface FigureProps {
  label: string;
  /** With its unit. */
  value: string;
  note?: string;
  headline?: boolean;
}

/** A labelled number. Several in a wrapping `Inline` share its width. */
export function Figure({ label, value, note, headline }: FigureProps): ReactElement {
  return (
    <Column accessible gap="none" style={[styles.figure, !headline && styles.half]}>
      <Text variant="secondary" tone="muted">
        {label}
      </Text>
      <Text numeric variant={headline ? 'figure' : 'heading'}>
        {value}
      </Text>
      {note ? (
        <Text numeric variant="secondary" tone="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  half: { flexBasis: '40%' },
});
