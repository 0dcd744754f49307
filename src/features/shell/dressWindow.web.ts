import type { Language } from '@/core/i18n/locale';
import { DARK, type Palette } from '@/core/theme/tokens';

export function dressWindow(palette: Palette, language: Language): void {
  const page = document.documentElement;
  page.lang = language;
  page.style.backgroundColor = palette.page;
  page.style.colorScheme = palette === DARK ? 'dark' : 'light';
}
