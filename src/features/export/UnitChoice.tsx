import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/fields/ChoiceField';
import { Column } from '@/components/Flow';
import { dotted } from '@/core/i18n/names';
import { leaveOutUnits, useExportOptions } from '@/stores/exportOptions';

import type { Source } from './content/source';
import { TickList } from './TickList';
import type { SourceProps } from './WithSource';

/** Opens the list of units with only the first one ticked. */
export const startChoosingUnits = ({ project, whole }: Source): void =>
  leaveOutUnits(
    project.id,
    whole.units.slice(1).map(({ unit }) => unit.id),
  );

export function UnitChoice({ source }: SourceProps): ReactNode {
  const { t, format, project, whole } = source;
  const words = t.exporting;
  const leftOut = useExportOptions(({ leftOutUnits }) => leftOutUnits[project.id]);
  if (whole.units.length === 1) return null;
  return (
    <Column gap="sm">
      <ChoiceField
        label={words.units}
        options={[
          { value: false, label: words.allUnits },
          { value: true, label: words.someUnits },
        ]}
        value={leftOut !== undefined}
        onChange={(some) => {
          if (!some) leaveOutUnits(project.id, undefined);
          else if (!leftOut) startChoosingUnits(source);
        }}
      />
      {leftOut && (
        <TickList
          label={t.workbook.sheets.units}
          items={whole.units.map(({ unit, areaHa, summary }) => ({
            key: unit.id,
            label: unit.name,
            hint: dotted(
              format.brief('area', areaHa),
              t.terms.treeCount(summary ? summary.liveStems + summary.deadStems : 0),
            ),
          }))}
          leftOut={leftOut}
          onChange={(ids) => leaveOutUnits(project.id, ids)}
        />
      )}
    </Column>
  );
}
