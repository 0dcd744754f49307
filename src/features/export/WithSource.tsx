import { useIsFetching } from '@tanstack/react-query';
import { useState, type ComponentType, type ReactElement } from 'react';

import { LoadedScreen } from '@/components/Loaded';
import { useLocale } from '@/core/i18n/useLocale';
import { useExportOptions } from '@/stores/exportOptions';
import { useClassWidthCm } from '@/stores/settings';
import { readResults, type ProjectResults } from '@/workflows/results';
import { STORED, useStored } from '@/workflows/useDatabase';

import { sourceOf, type Source } from './content/source';

export interface SourceProps {
  source: Source;
}

type Content = ComponentType<SourceProps>;

const QUERY = 'export';
const optionsLoaded = useExportOptions.loaded;

/** Whether the source on screen is being read again, as it is after the details were edited. */
export const useSourceOutdated = (): boolean => useIsFetching({ queryKey: [STORED, QUERY] }) > 0;

/** Shows a screen once it can be given the project's results, narrowed to the remembered units. */
export function WithSource({
  projectId,
  screen,
}: {
  projectId: string;
  screen: Content;
}): ReactElement {
  const query = useStored([QUERY, projectId], async (sql) => {
    await optionsLoaded;
    return readResults(sql, projectId);
  });
  return (
    <LoadedScreen query={query}>
      {(results) => <Narrowed results={results} screen={screen} />}
    </LoadedScreen>
  );
}

function Narrowed({
  results,
  screen: Shown,
}: {
  results: ProjectResults;
  screen: Content;
}): ReactElement {
  const locale = useLocale();
  const classWidthCm = useClassWidthCm();
  const [date] = useState(() => new Date());
  const remembered = useExportOptions(
    ({ leftOutUnits }) => leftOutUnits[results.inventory.project.id],
  );
  // A project that is down to one unit has no choice on screen that could bring it back in.
  const leftOutUnits = (results.units.length > 1 && remembered) || [];
  return <Shown source={sourceOf(results, locale, { leftOutUnits, classWidthCm, date })} />;
}
