import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Missing } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import { explainFailure } from '@/core/Refusal';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Screen title="Stemtally" back="/">
      <EmptyState
        drawing="stump"
        title={t.shell.crashTitle}
        text={t.shell.crashText(explainFailure(error, locale))}
      >
        <Button label={t.common.tryAgain} onPress={() => void retry()} />
        <Button
          kind="secondary"
          label={t.common.toProjects}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Stemtally" back="/">
      <Missing />
    </Screen>
  );
}
