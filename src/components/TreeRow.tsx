import type { ReactElement } from 'react';

import { dotted, treeName } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { oddSlenderness, treeStock } from '@/forestry/tree';
import type { Project } from '@/model/project';
import type { Species } from '@/model/species';
import type { Tree } from '@/model/tree';
import { treeFields } from '@/workflows/trees/treeFields';

import { Badge } from './Chip';
import { ListRow } from './ListRow';
import { SpeciesName } from './species/SpeciesName';

interface TreeRowProps {
  tree: Tree;
  species: Species;
  project: Project;
  estimatedHeightM?: number;
  /** Goes before the tree's name, such as its plot. */
  prefix?: string;
  onPress: () => void;
}

export function TreeRow({
  tree,
  species,
  project,
  estimatedHeightM,
  prefix,
  onPress,
}: TreeRowProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const fields = treeFields(project, locale);
  const { dbhCm, dead } = tree;
  const heightM = tree.heightM ?? estimatedHeightM;
  const about = tree.heightM === null ? '≈\u00a0' : '';
  const stock =
    dbhCm !== null && heightM && !dead ? treeStock(dbhCm, heightM, species, project) : null;
  const estimate = estimatedHeightM
    ? t.trees.estimated(format.measure('height', estimatedHeightM))
    : null;
  const sizes = dotted(fields.written(tree, 'dbhCm'), fields.written(tree, 'heightM') ?? estimate);
  return (
    <ListRow
      title={
        <>
          {`${dotted(prefix, treeName(tree, t))} · `}
          <SpeciesName species={species} />
        </>
      }
      marks={
        <>
          {dbhCm === null && <Badge tone="warning" label={t.terms.draft} />}
          {dbhCm !== null && tree.draft && <Badge tone="warning" label={t.trees.halfTyped} />}
          {dead && <Badge tone="muted" label={t.terms.dead} />}
          {!dead && oddSlenderness(tree, project.heightKind) && (
            <Badge tone="warning" label={t.trees.checkHeight} />
          )}
        </>
      }
      detail={dotted(sizes, stock && about + format.measure('volume', stock.volume))}
      onPress={onPress}
    />
  );
}
