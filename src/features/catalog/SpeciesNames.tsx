import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card, Section } from '@/components/Card';
import { Column } from '@/components/Flow';
import { Text } from '@/components/Text';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import type { Species } from '@/model/species';
import type { SpeciesFacts } from '@/workflows/species/Catalog';
import { NAME_LANGUAGES, type Name } from '@/workflows/species/nameIndex';

/** Some species have a hundred synonyms. */
const NAMES_AT_FIRST = 4;

interface SpeciesNamesProps {
  species: Species;
  /** Null for a species that is not built in. */
  facts: SpeciesFacts | null;
}

/** Family, regions, common names, synonyms and codes. */
export function SpeciesNames({ species, facts }: SpeciesNamesProps): ReactNode {
  const { t, language } = useLocale();
  const words = t.catalog;
  const [all, setAll] = useState(false);
  const named = (kind: Name['kind']): string[] =>
    facts?.names.filter((name) => name.kind === kind).map(({ text }) => text) ?? [];
  const lists = [
    ...[...new Set([language, ...NAME_LANGUAGES])].map((one) => ({
      label: words.languages[one],
      names: named(one),
    })),
    { label: words.synonyms, names: named('synonym') },
  ];
  const cut = !all && lists.some(({ names }) => names.length > NAMES_AT_FIRST);
  const lines = [
    {
      label: words.family,
      text: dotted(species.family, facts && words.groups[facts.conifer ? 'conifer' : 'broadleaf']),
    },
    {
      label: words.recordedIn,
      text: facts?.regions.map((region) => words.regions[region]).join(', '),
    },
    { label: words.codes, text: [species.code, ...named('code')].join(', ') },
    ...lists.map(({ label, names }) => ({
      label,
      text:
        cut && names.length > NAMES_AT_FIRST
          ? `${names.slice(0, NAMES_AT_FIRST).join(', ')}…`
          : names.join(', '),
    })),
  ].filter(({ text }) => text);
  if (lines.length === 0) return null;
  return (
    <Section title={words.names}>
      <Card>
        {lines.map(({ label, text }): ReactElement => (
          <Column key={label} accessible gap="none">
            <Text variant="secondary" tone="muted">
              {label}
            </Text>
            <Text italic={label === words.synonyms}>{text}</Text>
          </Column>
        ))}
        {cut && <Button kind="secondary" label={words.allNames} onPress={() => setAll(true)} />}
      </Card>
    </Section>
  );
}
