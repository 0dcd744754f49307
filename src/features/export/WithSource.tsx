import { useState, type ComponentType, type ReactElement } from 'react';

import { LoadedScreen } from '@/components/Loaded';
import { useLocale } from '@/core/i18n/useLocale';
import { useExportOptions } from '@/stores/exportOptions';
import { useClassWidthCm } from '@/stores/settings';
import { readResults, type ProjectResults } from '@/workflows/results';
import { useStored } from '@/workflows/useDatabase';

import { sourceOf, type Source } from './content/source';

export interface SourceProps {
  source: Source;
}

type Content = ComponentType<SourceProps>;

const optionsLoaded = useExportOptions.loaded;

/** Shows a screen once it can be given the project's results, narrowed to the remembered units. */
export function WithSource({
  projectId,
  screen,
}: {
  projectId: string;
  screen: Content;
}): ReactElement {
  const query = useStored(['export', projectId], async (sql) => {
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
