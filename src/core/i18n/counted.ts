type Counted = (count: number, one: string, many: string) => string;

const grouped =
  (separator: string): Counted =>
  (count, one, many) =>
    `${String(count).replace(/\B(?=(\d{3})+$)/g, separator)} ${count === 1 ? one : many}`;

/** "1 tree", "1,200 trees". Spanish groups with a space, the one form that all its regions share. */
export const counted = { en: grouped(','), es: grouped('\u00a0'), pt: grouped('.') };
