import type { ReactElement } from 'react';

import { Card, Section } from '@/components/Card';
import { Chart } from '@/components/charts/Chart';
import { Figure } from '@/components/Figure';
import { Inline } from '@/components/Flow';
import { ListRow, RowGroup } from '@/components/ListRow';
import { Spinner } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { stemChart } from '@/core/charts/stemChart';
import { useLocale } from '@/core/i18n/useLocale';
import { buckerFor, STUMP_HEIGHT_M } from '@/forestry/taper/bucking';
import { profilerFor } from '@/forestry/taper/chooseProfile';
import { treeStock } from '@/forestry/tree';
import { useResults } from '@/workflows/results';

import { OtherProductsNotice } from './OtherProductsNotice';
import type { Stem } from './readStem';

/** The stem's profile, drawn, and the logs cut from it. */
export function StemLogs({ tree, project, species, points, products }: Stem): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { dbhCm } = tree;
  const { data: results, isLoading } = useResults(
    project.id,
    dbhCm !== null && tree.heightM === null,
  );
  const heightM =
    tree.heightM ??
    results?.stems.heightM[results.inventory.trees.findIndex(({ id }) => id === tree.id)];
  if (isLoading) return <Spinner />;
  if (dbhCm === null || !heightM) return <Notice text={t.taper.needsSize} />;

  const profile = profilerFor(project, species)(dbhCm, heightM, points);
  const { logs, wasteFromM, wasteM3 } = buckerFor(products)(profile, tree.merchHeightM);
  const volume = (m3: number): string => format.measure('volume', m3);
  return (
    <>
      {tree.dead && <Notice text={t.trees.deadNote} />}
      <Section
        title={t.taper.profile}
        note={
          tree.heightM === null
            ? t.taper.estimatedHeight(format.measure('height', heightM))
            : undefined
        }
      >
        <Card>
          <Text strong>{t.taper.profiles[profile.kind]}</Text>
          <Chart
            label={t.taper.chart}
            height={340}
            draw={(size) => stemChart({ profile, points, logs }, size, locale)}
          />
          <Inline top gap="md">
            <Figure
              label={t.taper.profileVolume}
              value={volume(profile.volumeBetween(0, heightM))}
            />
            <Figure
              label={t.taper.treeVolume}
              value={volume(treeStock(dbhCm, heightM, species, project).volume)}
              note={t.taper.treeVolumeNote}
            />
          </Inline>
        </Card>
      </Section>
      <Section title={t.taper.logs} note={t.taper.logsNote(format.brief('length', STUMP_HEIGHT_M))}>
        <OtherProductsNotice projectId={project.id} />
        <RowGroup>
          {logs.map((log, index) => (
            <ListRow
              key={index}
              title={`${index + 1}. ${log.product.name}`}
              detail={t.taper.logDetail(
                format.brief('length', log.lengthM),
                format.measure('diameter', log.smallEndCm),
              )}
              value={volume(log.volumeM3)}
            />
          ))}
          <ListRow
            title={t.taper.waste}
            detail={t.taper.wasteDetail(format.brief('length', wasteFromM))}
            value={volume(wasteM3)}
          />
        </RowGroup>
      </Section>
    </>
  );
}
