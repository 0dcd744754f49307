import { max } from 'd3-array';

import type { Locale } from '@/core/i18n/locale';
import { dotted } from '@/core/i18n/names';
import { LIMITS, TEXT_LIMITS, within } from '@/model/limits';
import type { Tree, TreePlace } from '@/model/tree';

import type { ListedTree, StemDetails } from '../trees/treeList';
import type { Placement } from './placeTrees';
import type { ImportPlan } from './planImport';

export interface RecordContext {
  plan: ImportPlan;
  locale: Locale;
  newId: () => string;
  now: string;
}

/** Moves heights to where a project that measures the other kind keeps them. */
function inOtherKind(details: StemDetails, { plan, locale }: RecordContext): StemDetails {
  const { heightM, merchHeightM, notes } = details;
  if (plan.request.list.heightKind === 'merchantable') {
    return { ...details, heightM: null, merchHeightM: heightM };
  }
  const noted = (label: string, metres: number | null): string | false =>
    metres !== null && `${label}: ${locale.format.brief('length', metres)}`;
  const { terms } = locale.t;
  const fits = merchHeightM !== null && within(merchHeightM, LIMITS.heightM);
  return {
    ...details,
    heightM: fits ? merchHeightM : null,
    merchHeightM: null,
    notes: dotted(
      notes,
      noted(terms.height, heightM),
      !fits && noted(terms.merchHeight, merchHeightM),
    ),
  };
}

/** Returns what gives each tree its own number or, where that is taken or missing, the next free one. */
function numberer({ trees, held }: Placement): (tree: ListedTree) => number {
  const heldStems = new Set(held.map(({ number, stem }) => `${number} ${stem}`));
  const used = new Set([...held, ...trees].map(({ number }) => number ?? 0));
  const highest = max(used) ?? 0;
  let next = highest + trees.length <= LIMITS.treeNumber.max ? highest : 0;
  return ({ number, stems }) => {
    if (number !== null && !stems.some(({ stem }) => heldStems.has(`${number} ${stem}`)))
      return number;
    do next++;
    while (used.has(next));
    return next;
  };
}

export function treeRecords(
  placement: Placement,
  place: TreePlace,
  context: RecordContext,
): Tree[] {
  const { plan, locale, newId, now } = context;
  const sameKind = !plan.data || plan.data.project.heightKind === plan.request.list.heightKind;
  const numberOf = numberer(placement);
  return placement.trees.flatMap((tree) => {
    const number = numberOf(tree);
    const speciesId = plan.species.get(tree.names)!.species.id;
    const formerLabel =
      tree.label !== '' && number !== tree.number && `${locale.t.terms.tree} ${tree.label}`;
    return tree.stems.map(({ stem, dbhCm, details: listed }): Tree => {
      const details = sameKind ? listed : inOtherKind(listed, context);
      return {
        id: newId(),
        ...place,
        number,
        stem,
        speciesId,
        dbhCm,
        ...details,
        notes: dotted(details.notes, formerLabel).slice(0, TEXT_LIMITS.notes),
        accuracyM: null,
        draft: null,
        updatedAt: now,
      };
    });
  });
}
