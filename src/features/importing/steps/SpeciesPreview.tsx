import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Inline } from '@/components/Flow';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { TaskControls } from '@/components/Progress';
import { Body, Footer, Screen } from '@/components/Screen';
import { SpeciesName } from '@/components/species/SpeciesName';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { storeSpeciesList } from '@/db/speciesImport';
import { toast } from '@/stores/prompts';
import { offerNewValues } from '@/workflows/species/offerNewValues';
import { useDatabase } from '@/workflows/useDatabase';
import { useTask } from '@/workflows/useTask';

import type { SpeciesList } from '../species/readSpeciesList';
import { CountedRows, RemarkList } from './CountedRows';

interface SpeciesPreviewProps {
  fileName: string;
  list: SpeciesList;
  onBack: () => void;
  onImported: () => void;
}

export function SpeciesPreview({
  fileName,
  list,
  onBack,
  onImported,
}: SpeciesPreviewProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const words = t.importing;
  const outcomes = words.speciesOutcomes;
  const db = useDatabase();
  const task = useTask();
  const count = list.added.length + list.updated.length;

  const save = (): void =>
    task.start(async (report) => {
      await report({ label: words.saving, fraction: 0.2 });
      await storeSpeciesList(db, list);
      await offerNewValues(db, list.updated, locale);
      toast(words.speciesImported(count));
      onImported();
    });

  return (
    <Screen title={words.previewTitle} subtitle={fileName} onBack={onBack}>
      <Body>
        <Card>
          <Inline wrap top gap="md">
            {(['added', 'updated', 'unchanged', 'refused'] as const).map((outcome) => (
              <Figure
                key={outcome}
                label={outcomes[outcome]}
                value={format.number(list[outcome].length)}
              />
            ))}
          </Inline>
        </Card>
        <RemarkList title={outcomes.refused} remarks={list.refused} />
        <RemarkList title={words.passed} remarks={list.passed} />
        {(['updated', 'added'] as const).map((outcome) => (
          <CountedRows key={outcome} title={outcomes[outcome]} items={list[outcome]}>
            {(species) => (
              <ListRow
                key={species.id}
                title={<SpeciesName species={species} />}
                detail={dotted(species.common, t.terms.originLevels[species.origins.density.level])}
                value={format.measure('density', species.densityTm3)}
              />
            )}
          </CountedRows>
        ))}
      </Body>
      <Footer>
        {count === 0 && <Notice text={words.nothingToImport} />}
        <TaskControls task={task}>
          <Button label={words.importSpecies(count)} disabled={count === 0} onPress={save} />
        </TaskControls>
      </Footer>
    </Screen>
  );
}
