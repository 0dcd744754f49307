export const transferDoubles = () => ({});
