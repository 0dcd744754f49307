import type { Dictionary } from '../en';

export const settings: Dictionary['settings'] = {
  title: 'Ajustes',
  display: 'Exibição',
  units: 'Unidades',
  unitSystems: {
    metric: 'Métricas',
    us: 'EUA (in, ft, ac)',
  },
  language: 'Idioma',
  theme: 'Tema',
  themes: {
    device: 'Do aparelho',
    light: 'Claro',
    dark: 'Escuro',
  },
  about: 'Sobre',
  sources: 'Fontes de dados e licenças',
};
