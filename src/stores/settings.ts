import type { Language } from '@/core/i18n/locale';
import { UNITS, type UnitSystem } from '@/core/numbers/units';

import { rememberedStore } from './rememberedStore';

export interface Settings {
  units: UnitSystem;
  theme: 'device' | 'light' | 'dark';
  language: Language | 'device';
  /** The width of a diameter class, in centimetres or inches. */
  classWidth: Record<UnitSystem, number>;
}

export const CLASS_WIDTHS: Record<UnitSystem, number[]> = { metric: [2, 5, 10], us: [1, 2, 4] };

export const useSettings = rememberedStore<Settings>('settings', {
  units: 'metric',
  theme: 'device',
  language: 'device',
  classWidth: { metric: 5, us: 2 },
});

export const useClassWidthCm = (): number =>
  useSettings(({ classWidth, units }) => classWidth[units] * UNITS.diameter[units].size);
