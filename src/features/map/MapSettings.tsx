import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { Section } from '@/components/Card';
import { ListRow, RowGroup } from '@/components/ListRow';
import { useLocale } from '@/core/i18n/useLocale';
import { useServices } from '@/services/useServices';
import { useMapSource } from '@/stores/map';
import { useDeletion } from '@/workflows/useDeletion';

import { BYTES_PER_MB } from './saveTiles';

export function MapSettings(): ReactElement {
  const { t, format } = useLocale();
  const { source, cache } = t.map;
  const { tiles } = useServices();
  const askToDelete = useDeletion();
  // The rest of the address may hold the user's key.
  const host = useMapSource(({ address }) => address.split('/')[2]);
  const { data: usage, refetch } = useQuery({
    queryKey: ['tileUsage'],
    queryFn: tiles.usage,
    enabled: useIsFocused(),
    networkMode: 'always',
    retry: false,
  });
  const count = usage?.files ?? 0;

  const clear = (): void =>
    askToDelete({
      title: cache.clearTitle,
      message: cache.clearMessage(count),
      remove: () => tiles.clear().finally(() => void refetch()),
      done: cache.cleared,
    });

  return (
    <Section title={t.shell.tabs.map}>
      <RowGroup>
        <ListRow
          title={source.title}
          value={host ?? source.none}
          onPress={() => router.push('/tile-source')}
        />
        <ListRow
          title={cache.title}
          detail={usage && cache.count(count)}
          value={usage && `${format.number(usage.bytes / BYTES_PER_MB, 1)}\u00a0MB`}
        />
        {count > 0 && <ListRow title={cache.clear} tone="danger" onPress={clear} />}
      </RowGroup>
    </Section>
  );
}
