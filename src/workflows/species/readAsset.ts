/** The file is part of the phone's bundle, and is evaluated only when this first runs. */
export const readAsset = (): Promise<unknown> =>
  Promise.resolve().then((): unknown => require('../../../assets/catalog.json'));
