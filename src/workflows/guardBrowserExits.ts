/** A phone has no way out of a screen that the navigator does not see. */
export const guardBrowserExits: (mayLeave: () => Promise<boolean>) => () => void = () => () => {};
