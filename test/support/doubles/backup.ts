export const backupDoubles = () => ({});
