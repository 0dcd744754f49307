import type { ReactElement } from 'react';

import { Halves } from '@/components/Flow';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Body } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import { useWide } from '@/core/theme/useWide';
import { preSampling } from '@/forestry/preSampling';
import type { Results } from '@/forestry/results';
import { LEAST_PLOTS } from '@/forestry/sampleSize';
import { useResults } from '@/workflows/results';

import { PilotPlots, TypedPilots } from './Pilots';
import { PlanCard, PlanTables } from './Plan';

export function PreSamplingPage({ projectId }: { projectId: string }): ReactElement {
  const query = useResults(projectId);
  return <Loaded query={query}>{(results) => <PreSamplingBody results={results} />}</Loaded>;
}

function PreSamplingBody({ results }: { results: Results }): ReactElement {
  const { preSampling: words } = useLocale().t;
  const wide = useWide();
  const { project, pilotValues } = results.inventory;
  const { values, plan } = preSampling(results);

  const answer = plan ? (
    <PlanCard plan={plan} pilots={values.length} project={project} />
  ) : (
    <Notice text={values.length < LEAST_PLOTS ? words.tooFew : words.allZero} />
  );
  const tables = plan && <PlanTables plan={plan} />;
  const pilots = (
    <>
      <TypedPilots projectId={project.id} values={pilotValues} />
      <PilotPlots results={results} />
    </>
  );

  return (
    <Body wide>
      <Halves
        first={
          <>
            {answer}
            {wide && tables}
          </>
        }
        second={
          <>
            {pilots}
            {!wide && tables}
          </>
        }
      />
    </Body>
  );
}
