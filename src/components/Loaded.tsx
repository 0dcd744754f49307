import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useLocale } from '@/core/i18n/useLocale';
import { explainFailure } from '@/core/Refusal';
import { space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function Spinner(): ReactElement {
  const { t } = useLocale();
  const { primary } = usePalette();
  return (
    <ActivityIndicator
      aria-label={t.common.loading}
      size="large"
      color={primary}
      style={styles.spinner}
    />
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Shows its children once the query has data; else a spinner, the failure, or that the record is gone. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const locale = useLocale();
  const { common } = locale.t;
  if (query.isError) {
    return (
      <EmptyState drawing="stump" title={common.notRead} text={explainFailure(query.error, locale)}>
        <Button label={common.tryAgain} onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  if (query.data === undefined) return <Spinner />;
  if (query.data === null) return <Missing />;
  return children(query.data);
}

/** `Loaded` for children that are a whole screen: until they show, it supplies a header with Back. */
export function LoadedScreen<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen title="Stemtally" back="/">
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}

export function Missing(): ReactElement {
  const { common } = useLocale().t;
  return (
    <EmptyState drawing="stump" title={common.missingTitle} text={common.missingText}>
      <Button label={common.toProjects} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1, padding: space.xl } });
