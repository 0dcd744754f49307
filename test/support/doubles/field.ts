export const fieldDoubles = () => ({});
