export const sameName = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

/** Carries on from the last name ("P7" to "P8", "A-009" to "A-010"), skipping those that are taken. */
export function nextName(names: readonly string[], first: string): string {
  const taken = new Set(names.map((name) => name.toLowerCase()));
  const numbered = /^(.*?)(\d{1,9})$/;
  const [, prefix = '', digits = '1'] =
    numbered.exec(names[names.length - 1] ?? '') ?? numbered.exec(first) ?? [];
  for (let number = Number(digits); ; number++) {
    const name = prefix + String(number).padStart(digits.length, '0');
    if (!taken.has(name.toLowerCase())) return name;
  }
}
