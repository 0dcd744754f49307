/** A choice's options from the dictionary's label for each value. */
export const optionsFrom = <Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
