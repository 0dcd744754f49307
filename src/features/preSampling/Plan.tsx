import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/Button';
import { Card, Section } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Inline } from '@/components/Flow';
import { Notice } from '@/components/Notice';
import { Table } from '@/components/Table';
import { useLocale } from '@/core/i18n/useLocale';
import type { SurveyPlan } from '@/forestry/preSampling';
import type { Project } from '@/model/project';

export function PlanCard({
  plan,
  pilots,
  project,
}: {
  plan: SurveyPlan;
  pilots: number;
  project: Project;
}): ReactElement {
  const { t, format } = useLocale();
  const words = t.preSampling;
  const goal = words.goal(
    format.brief('percent', project.targetErrorPct),
    format.brief('percent', 100 * project.confidence),
  );
  return (
    <Card>
      <Inline top>
        <Figure
          headline
          label={words.required}
          value={t.terms.plotCount(plan.required)}
          note={goal}
        />
        <IconButton
          icon={Pencil}
          tone="primary"
          label={words.changeTarget}
          onPress={() => router.push(`/project-form?id=${project.id}`)}
        />
      </Inline>
      <Notice
        kind={plan.stillNeeded === 0 ? 'success' : 'info'}
        text={plan.stillNeeded === 0 ? words.enough : words.stillNeeded(plan.stillNeeded)}
      />
      <Inline wrap top gap="md">
        <Figure label={words.meanOf(pilots)} value={format.measure('volumePerArea', plan.mean)} />
        <Figure label={words.sd} value={format.measure('volumePerArea', plan.sd)} />
        <Figure label={words.cv} value={format.brief('percent', plan.cvPct)} />
        <Figure label={words.currentError} value={format.brief('percent', plan.currentErrorPct)} />
      </Inline>
    </Card>
  );
}

export function PlanTables({ plan }: { plan: SurveyPlan }): ReactElement {
  const { t, format } = useLocale();
  const words = t.preSampling;
  return (
    <>
      <Section title={words.byStratum} note={words.byStratumNote}>
        <Table
          label={words.byStratum}
          rows={plan.strata}
          columns={[
            {
              title: t.terms.unitTypes.stratum,
              width: 80,
              cell: ({ unit }) => unit.name,
              note: ({ areaHa }) => format.brief('area', areaHa),
            },
            { title: words.share, cell: ({ required }) => format.number(required) },
            { title: words.measured, cell: ({ measured }) => format.number(measured) },
            { title: words.toGo, cell: ({ stillNeeded }) => format.number(stillNeeded) },
          ]}
        />
      </Section>
      <Section title={words.alternatives}>
        <Table
          label={words.alternatives}
          rows={plan.alternatives}
          columns={[
            {
              title: t.terms.targetError,
              cell: ({ errorPct }) => format.brief('percent', errorPct),
            },
            { title: words.required, cell: ({ required }) => format.number(required) },
          ]}
        />
      </Section>
    </>
  );
}
