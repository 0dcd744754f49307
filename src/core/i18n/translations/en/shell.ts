export const shell = {
  tabs: {
    projects: 'Projects',
    map: 'Map',
    catalog: 'Catalog',
    settings: 'Settings',
  },
  newerTitle: 'Update Stemtally',
  newerText:
    'Your inventories were saved by a newer version. They are untouched, and will open once you update.',
  migrationTitle: 'Your data could not be upgraded',
  unopenedTitle: 'Your inventories could not be opened',
  untouched: (reason: string) =>
    `${reason} Nothing was changed. Do not uninstall the app or clear its data.`,
  crashTitle: 'This screen stopped working',
  crashText: (reason: string) => `${reason} Everything you recorded is saved.`,
};
