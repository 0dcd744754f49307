import { createContext } from 'react';

import { useProvided } from '../useProvided';
import type { Locale } from './locale';

export const LocaleContext = createContext<Locale | null>(null);

export const useLocale = (): Locale => useProvided(LocaleContext);
