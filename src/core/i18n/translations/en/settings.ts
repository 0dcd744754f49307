export const settings = {
  title: 'Settings',
  display: 'Display',
  units: 'Units',
  unitSystems: {
    metric: 'Metric (cm, m, ha)',
    us: 'US (in, ft, ac)',
  },
  language: 'Language',
  theme: 'Theme',
  themes: {
    device: 'Same as device',
    light: 'Light',
    dark: 'Dark',
  },
  about: 'About',
  sources: 'Data sources and licences',
};
