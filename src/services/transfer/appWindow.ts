import type { AppWindow } from './types';

/** A phone runs one copy of the app, keeps its files, and gets updates from its store. */
export const appWindow: AppWindow = { claim: () => Promise.resolve() };
