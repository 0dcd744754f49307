import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Section } from '@/components/Card';
import { optionsFrom } from '@/components/fields/options';
import { PickerRow } from '@/components/fields/PickerField';
import { ListRow, RowGroup } from '@/components/ListRow';
import { Body, Screen } from '@/components/Screen';
import { LANGUAGES } from '@/core/i18n/locale';
import { useLocale } from '@/core/i18n/useLocale';
import { useSettings } from '@/stores/settings';

/** Its children are the sections that other features add. */
export function SettingsScreen({ children }: { children: ReactNode }): ReactElement {
  const { settings: words } = useLocale().t;
  const settings = useSettings();
  const { en, es, pt } = LANGUAGES;
  return (
    <Screen title={words.title}>
      <Body>
        <Section title={words.display}>
          <RowGroup>
            <PickerRow
              label={words.units}
              options={optionsFrom(words.unitSystems)}
              value={settings.units}
              onChange={(units) => useSettings.setState({ units })}
            />
            <PickerRow
              label={words.language}
              options={optionsFrom({
                device: words.themes.device,
                en: en.name,
                es: es.name,
                pt: pt.name,
              })}
              value={settings.language}
              onChange={(language) => useSettings.setState({ language })}
            />
            <PickerRow
              label={words.theme}
              options={optionsFrom(words.themes)}
              value={settings.theme}
              onChange={(theme) => useSettings.setState({ theme })}
            />
          </RowGroup>
        </Section>
        {children}
        <Section title={words.about}>
          <RowGroup>
            <ListRow title={words.sources} onPress={() => router.push('/sources')} />
            <ListRow title="Stemtally" value={Constants.expoConfig?.version} />
          </RowGroup>
        </Section>
      </Body>
    </Screen>
  );
}
