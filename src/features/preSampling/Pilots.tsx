import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { Button, IconButton } from '@/components/Button';
import { Card, Section } from '@/components/Card';
import { CheckField } from '@/components/fields/CheckField';
import { NumberField } from '@/components/fields/TextField';
import { Column, Inline } from '@/components/Flow';
import { ListRow, RowGroup } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/i18n/useLocale';
import { readNumber } from '@/core/numbers/readNumber';
import { explainFailure } from '@/core/Refusal';
import { addPilotValue, deletePilotValue } from '@/db/pilotValues';
import { updatePlot } from '@/db/plots';
import { plotResults } from '@/forestry/plotResults';
import type { Results } from '@/forestry/results';
import { LIMITS } from '@/model/limits';
import type { PilotValue } from '@/model/project';
import { useAttempt } from '@/workflows/useAttempt';
import { useDatabase } from '@/workflows/useDatabase';
import { useDeletion } from '@/workflows/useDeletion';

const PLOTS_AT_A_TIME = 30;

/** Volumes from plots measured outside the project. */
export function TypedPilots({
  projectId,
  values,
}: {
  projectId: string;
  values: PilotValue[];
}): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const words = t.preSampling;
  const db = useDatabase();
  const askToDelete = useDeletion();
  const [entry, setEntry] = useState<{ text: string; error?: string }>({ text: '' });

  const add = (): void => {
    const { text } = entry;
    const { value, error } = readNumber(
      text,
      { quantity: 'volumePerArea', range: LIMITS.pilotVolumeM3Ha },
      locale,
    );
    if (typeof value !== 'number') return setEntry({ text, error });
    setEntry({ text: '' });
    addPilotValue(db, projectId, value).catch((failure: unknown) =>
      setEntry({ text, error: explainFailure(failure, locale) }),
    );
  };

  return (
    <Section title={words.typedValues}>
      <Inline top>
        <NumberField
          grow
          hideLabel
          label={words.pilotVolume}
          placeholder={words.pilotVolume}
          unit={format.unit('volumePerArea').symbol}
          value={entry.text}
          error={entry.error}
          blurOnSubmit={false}
          onChange={(text) => setEntry({ text })}
          onSubmitEditing={add}
        />
        <Button kind="secondary" icon={Plus} label={t.common.add} onPress={add} />
      </Inline>
      {values.length > 0 && (
        <RowGroup>
          {values.map((pilot) => {
            const volume = format.brief('volumePerArea', pilot.volumeM3Ha);
            const remove = (): void =>
              askToDelete({
                title: t.common.deleteNamed(volume),
                message: words.deleteMessage,
                remove: () => deletePilotValue(db, pilot),
                done: words.deleted,
              });
            return (
              <ListRow
                key={pilot.id}
                title={volume}
                actions={
                  <IconButton
                    icon={X}
                    tone="muted"
                    label={t.common.removeNamed(volume)}
                    onPress={remove}
                  />
                }
              />
            );
          })}
        </RowGroup>
      )}
    </Section>
  );
}

/** The project's measured plots, to tick as pilots. */
export function PilotPlots({ results }: { results: Results }): ReactElement {
  const { t, format } = useLocale();
  const db = useDatabase();
  const attempt = useAttempt();
  const [limit, setLimit] = useState(PLOTS_AT_A_TIME);
  const plots = plotResults(results).filter(
    ({ status, plot }) => status !== 'planned' || plot.isPilot,
  );
  return (
    <Section title={t.preSampling.projectPlots}>
      {plots.length === 0 ? (
        <Text tone="muted">{t.preSampling.noPlots}</Text>
      ) : (
        <Card>
          <Column gap="none">
            {plots.slice(0, limit).map(({ plot, unit, perHa, tally }) => {
              const volume = perHa?.volume ?? null;
              const lacking = perHa
                ? t.results.attention.needsHeight(tally.missingHeights)
                : t.terms.plotStatuses.planned;
              return (
                <CheckField
                  key={plot.id}
                  label={t.terms.plotNamed(plot.code)}
                  hint={volume === null ? lacking : unit.name}
                  figure={volume === null ? undefined : format.measure('volumePerArea', volume)}
                  value={plot.isPilot}
                  onChange={(isPilot) => attempt(() => updatePlot(db, plot, { isPilot }))}
                />
              );
            })}
          </Column>
          {plots.length > limit && (
            <Button
              kind="quiet"
              label={t.common.showMore(plots.length - limit)}
              onPress={() => setLimit(2 * limit)}
            />
          )}
        </Card>
      )}
    </Section>
  );
}
