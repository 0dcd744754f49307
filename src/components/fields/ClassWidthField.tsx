import type { ReactElement } from 'react';

import { useLocale } from '@/core/i18n/useLocale';
import { CLASS_WIDTHS, useSettings } from '@/stores/settings';

import { ChoiceField } from './ChoiceField';

/** The width of diameter classes, which Results and the exports share. */
export function ClassWidthField(): ReactElement {
  const { t, format } = useLocale();
  const { system } = format;
  const widths = useSettings((settings) => settings.classWidth);
  return (
    <ChoiceField
      label={t.results.classWidth}
      options={CLASS_WIDTHS[system].map((value) => ({
        value,
        label: format.brief('diameter', format.toStored('diameter', value)),
      }))}
      value={widths[system]}
      onChange={(width) => useSettings.setState({ classWidth: { ...widths, [system]: width } })}
    />
  );
}
