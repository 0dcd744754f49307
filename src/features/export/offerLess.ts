import { choose } from '@/stores/prompts';

import { present } from './content/blocks';
import type { Source } from './content/source';
import { startChoosingUnits } from './UnitChoice';

type Way = { key: 'split' | 'fewer'; label: string };

/** Says that a document is too large. Resolves to whether the user wants the summary and a CSV. */
export async function offerLess(source: Source, reason: string, canSplit = true): Promise<boolean> {
  const words = source.t.exporting;
  const answer = await choose({
    title: words.tooLarge,
    message: `${reason} ${canSplit ? words.splitOffer : words.leaveOut}`,
    options: present<Way>(
      canSplit && { key: 'split', label: words.split },
      source.results.units.length > 1 && { key: 'fewer', label: words.fewerUnits },
    ),
  });
  if (answer === 'fewer' && source.results === source.whole) startChoosingUnits(source);
  return answer === 'split';
}
