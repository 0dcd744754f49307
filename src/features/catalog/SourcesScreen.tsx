import type { ReactElement } from 'react';

import { Section } from '@/components/Card';
import { optionsFrom } from '@/components/fields/options';
import { ListRow, RowGroup } from '@/components/ListRow';
import { Body, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { CITATIONS, type Citation } from '@/core/citations';
import { useLocale } from '@/core/i18n/useLocale';

export function SourcesScreen(): ReactElement {
  const { t } = useLocale();
  const { intro, groups, methods, licence, noLicence } = t.catalog.sources;
  return (
    <Screen title={t.settings.sources} back="/catalog">
      <Body>
        <Text>{intro}</Text>
        {optionsFrom(groups).map(({ value: group, label }) => (
          <Section key={group} title={label}>
            <Text variant="secondary">{methods[group]}</Text>
            <RowGroup>
              {Object.values<Citation>(CITATIONS[group]).map((source) => (
                <ListRow
                  key={source.short}
                  title={source.short}
                  detail={`${source.full}\n${source.licence ? licence(source.licence) : noLicence}`}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </Body>
    </Screen>
  );
}
