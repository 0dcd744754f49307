import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components/ListRow';
import { useLocale } from '@/core/i18n/useLocale';
import { listTaperPoints } from '@/db/taperPoints';
import { useStored } from '@/workflows/useDatabase';

export function TaperLink({ treeId }: { treeId: string }): ReactElement {
  const { taper } = useLocale().t;
  const { data } = useStored(['taperPoints', treeId], (sql) => listTaperPoints(sql, treeId));
  return (
    <RowGroup>
      <ListRow
        icon={Ruler}
        title={taper.title}
        value={data?.length ? taper.pointCount(data.length) : undefined}
        onPress={() => router.push(`/taper/${treeId}`)}
      />
    </RowGroup>
  );
}
