import type { Dictionary } from '../en';

export const settings: Dictionary['settings'] = {
  title: 'Ajustes',
  display: 'Presentación',
  units: 'Unidades',
  unitSystems: {
    metric: 'Métricas',
    us: 'EE. UU. (in, ft, ac)',
  },
  language: 'Idioma',
  theme: 'Tema',
  themes: {
    device: 'Del dispositivo',
    light: 'Claro',
    dark: 'Oscuro',
  },
  about: 'Acerca de',
  sources: 'Fuentes de datos y licencias',
};
