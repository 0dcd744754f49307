import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Spinner } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import { explainFailure } from '@/core/Refusal';
import { openDatabase } from '@/db/database';
import { MigrationError, NewerDatabaseError } from '@/db/migrate';
import { starterProducts } from '@/model/product';
import { useServices } from '@/services/useServices';
import { DatabaseContext, STORED } from '@/workflows/useDatabase';

/** Opens the device's database for its children, or says why it stays shut. */
export function DatabaseGate({ children }: { children: ReactNode }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { openSqlite, newId } = useServices();
  const queryClient = useQueryClient();
  const { data, error, refetch } = useQuery({
    queryKey: ['database'],
    async queryFn() {
      const db = await openDatabase(await openSqlite(), {
        newId,
        starterProducts: starterProducts(t.taper.starters),
      });
      db.onCommit(() => void queryClient.invalidateQueries({ queryKey: [STORED] }));
      return db;
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
    retry: false,
    structuralSharing: false,
  });

  if (data) return <DatabaseContext value={data}>{children}</DatabaseContext>;
  if (!error) return <Spinner />;
  return (
    <Screen title="Stemtally">
      {error instanceof NewerDatabaseError ? (
        <EmptyState drawing="stump" title={t.shell.newerTitle} text={t.shell.newerText} />
      ) : (
        <EmptyState
          drawing="stump"
          title={error instanceof MigrationError ? t.shell.migrationTitle : t.shell.unopenedTitle}
          text={t.shell.untouched(explainFailure(error, locale))}
        >
          <Button label={t.common.tryAgain} onPress={() => void refetch()} />
        </EmptyState>
      )}
    </Screen>
  );
}
