export const catalog = {
  published: 'published',
  derived: 'derived',
  unavailable: 'The built-in catalog could not be loaded.',
  deletionBlocked: 'This species cannot be deleted while trees use it. First replace it in:',
  densityHint: (unit: string, meant: string) => `That looks like ${unit}. If so, enter ${meant}.`,
  taperIncomplete: 'Give all three of B1, B2 and B3, or none.',
  taperNotAStem:
    'B1, B2 and B3 do not describe a stem. Check their order and signs: B1 is near 1 and B2 is negative.',
};
