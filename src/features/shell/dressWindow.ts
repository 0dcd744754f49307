import { setBackgroundColorAsync } from 'expo-system-ui';

import type { Language } from '@/core/i18n/locale';
import type { Palette } from '@/core/theme/tokens';

/** Sets what lies outside React's views: the colour behind them, and on the desktop the page's language. */
export const dressWindow: (palette: Palette, language: Language) => void = (palette) =>
  void setBackgroundColorAsync(palette.page);
