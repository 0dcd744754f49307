/** On the desktop the file is a download of its own, so that the app starts without it. */
export const readAsset = async (): Promise<unknown> =>
  (await import('../../../assets/catalog.json')).default;
