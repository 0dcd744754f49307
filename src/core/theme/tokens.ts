export const LIGHT = {
  page: '#F5F2E9',
  card: '#FFFFFF',
  text: '#1B1D1A',
  muted: '#51554B',
  primary: '#1D4433',
  onPrimary: '#FFFFFF',
  soft: '#E4EEE6',
  warning: '#8A4B08',
  danger: '#96292B',
  border: '#D8D3C2',
  fieldBorder: '#7F7C6E',
  scrim: 'rgba(20, 22, 18, 0.5)',
};
export type Palette = typeof LIGHT;

export const DARK: Palette = {
  page: '#141612',
  card: '#1F221C',
  text: '#ECE9DD',
  muted: '#B0B2A3',
  primary: '#8DBA9B',
  onPrimary: '#141612',
  soft: '#28342A',
  warning: '#E3B267',
  danger: '#E58F86',
  border: '#33372E',
  fieldBorder: '#777C6C',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export const radius = { chip: 8, field: 12, card: 16 } as const;
export const TOUCH_TARGET = 48;

/** From this window width the tabs become a side rail. */
export const WIDE_FROM = 900;
/** Forms and prose stop growing here. */
export const READING_WIDTH = 720;

export const fonts = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  strong: 'Inter_600SemiBold',
  strongItalic: 'Inter_600SemiBold_Italic',
} as const;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  secondary: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  heading: { fontSize: 18, lineHeight: 24 },
  title: { fontSize: 22, lineHeight: 28 },
  figure: { fontSize: 28, lineHeight: 34 },
} as const;
