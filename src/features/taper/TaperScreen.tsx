import type { ReactElement } from 'react';

import { Halves } from '@/components/Flow';
import { LoadedScreen } from '@/components/Loaded';
import { Body, Screen } from '@/components/Screen';
import { dotted, treeName } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { treeFields } from '@/workflows/trees/treeFields';
import { useStored } from '@/workflows/useDatabase';

import { PointTable } from './PointTable';
import { readStem } from './readStem';
import { StemLogs } from './StemLogs';

export function TaperScreen({ treeId }: { treeId: string }): ReactElement {
  const locale = useLocale();
  const query = useStored(['stem', treeId], (sql) => readStem(sql, treeId));
  return (
    <LoadedScreen query={query}>
      {(stem) => {
        const { tree, project } = stem;
        const { written } = treeFields(project, locale);
        const subtitle = dotted(
          treeName(tree, locale.t),
          written(tree, 'dbhCm'),
          written(tree, 'heightM'),
        );
        return (
          <Screen title={locale.t.taper.title} subtitle={subtitle} back={`/tree/${treeId}`}>
            <Body wide>
              <Halves first={<PointTable {...stem} />} second={<StemLogs {...stem} />} />
            </Body>
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
