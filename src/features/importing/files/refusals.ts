import { Refusal } from '@/core/Refusal';

import { FILE_LIMITS } from './sheet';

export const pastLimit = (limit: keyof typeof FILE_LIMITS): Refusal =>
  new Refusal(limit, ({ t, format }) =>
    t.importing.pastLimit[limit](format.number(FILE_LIMITS[limit])),
  );

export const unreadable = (
  reason: 'empty' | 'notASpreadsheet' | 'oldOrLocked' | 'damaged',
): Refusal => new Refusal(reason, ({ t }) => t.importing.unreadable[reason]);
