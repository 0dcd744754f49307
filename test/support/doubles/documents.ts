export const documentDoubles = () => ({});
