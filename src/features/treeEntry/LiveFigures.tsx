import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Section } from '@/components/Card';
import { Inline } from '@/components/Flow';
import { ListRow, RowGroup } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { NO_FIGURE } from '@/core/i18n/figures';
import { describeOrigin } from '@/core/i18n/origins';
import { useLocale } from '@/core/i18n/useLocale';
import { radius, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import { basalArea, expansionFactor, formFactorFor, treeStock, type Stock } from '@/forestry/tree';

import type { TreeEditor } from './TreeEditor';
import { useTypedTree } from './useTypedTree';

function useFigures(editor: TreeEditor): {
  dead: boolean;
  area: number | null;
  stock: Stock | null;
} {
  const { dbhCm, heightM, dead } = useTypedTree(editor);
  const species = useStore(editor.store, (state) => state.species);
  if (dbhCm === null || dead) return { dead, area: null, stock: null };
  const stock = heightM === null ? null : treeStock(dbhCm, heightM, species, editor.place.project);
  return { dead, area: basalArea(dbhCm), stock };
}

/** One line that follows the digits: basal area, volume and volume per hectare. */
export function FigureLine({ editor }: { editor: TreeEditor }): ReactElement {
  const { t, format } = useLocale();
  const { soft } = usePalette();
  const { dead, area, stock } = useFigures(editor);
  const { plot, unitAreaHa } = editor.place;
  const perHa = plot ? expansionFactor(plot.sizeM2) : 1 / unitAreaHa;
  const aside = (text: string): ReactNode => (
    <Text variant="secondary" tone="muted">
      {text}
    </Text>
  );
  return (
    <Inline wrap style={[styles.line, { backgroundColor: soft }]}>
      {area === null
        ? aside(dead ? t.trees.deadNote : t.trees.heightOptional)
        : aside(`${t.terms.basalAreaShort} ${format.measure('basalArea', area)}`)}
      {area !== null && !stock && aside(t.trees.heightLeftBlank)}
      {stock && (
        <Text strong numeric tone="primary">
          {format.measure('volume', stock.volume)}
        </Text>
      )}
      {stock && Number.isFinite(perHa) && (
        <Text strong numeric tone="primary">
          {format.measure('volumePerArea', stock.volume * perHa)}
        </Text>
      )}
    </Inline>
  );
}

export function CarbonFigures({ editor }: { editor: TreeEditor }): ReactElement {
  const { t, format } = useLocale();
  const { stock } = useFigures(editor);
  const fromBole = editor.place.project.heightKind === 'merchantable';
  return (
    <Section title={t.trees.carbonTitle} note={fromBole ? t.results.fromBole : undefined}>
      <RowGroup>
        {(['biomass', 'carbon', 'co2e'] as const).map((measure) => (
          <ListRow
            key={measure}
            title={t.terms.measures[measure]}
            value={stock ? format.measure('mass', stock[measure]) : NO_FIGURE}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** The coefficients behind the figures, and where each came from. */
export function Coefficients({ editor }: { editor: TreeEditor }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const species = useStore(editor.store, (state) => state.species);
  const { project } = editor.place;
  const { origins } = species;
  const form = formFactorFor(project, species);
  const formOrigin = form.from === 'species' && origins.formFactor;
  return (
    <Section title={t.trees.coefficientsTitle}>
      <RowGroup>
        <ListRow
          title={t.terms.formFactor}
          detail={formOrigin ? describeOrigin(formOrigin, locale) : t.terms.projectSetting}
          value={format.brief('ratio', form.value, 3)}
        />
        <ListRow
          title={t.terms.density}
          detail={describeOrigin(origins.density, locale)}
          value={format.brief('density', species.densityTm3)}
        />
        <ListRow
          title={t.terms.bef}
          detail={describeOrigin(origins.bef, locale)}
          value={format.brief('ratio', species.bef, 3)}
        />
        <ListRow
          title={t.terms.carbonFraction}
          detail={t.terms.projectSetting}
          value={format.brief('ratio', project.carbonFraction, 3)}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 36,
    rowGap: 0,
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
  },
});
