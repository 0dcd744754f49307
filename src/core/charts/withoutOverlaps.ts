/** One mark for each square of this size that has any, so a drawing's weight has a limit. */
export function withoutOverlaps<Mark extends { x: number; y: number }>(
  marks: readonly Mark[],
  square: number,
): Mark[] {
  const taken = new Set<number>();
  return marks.filter(({ x, y }) => {
    const key = Math.round(x / square) * 10_000 + Math.round(y / square);
    return !taken.has(key) && taken.add(key);
  });
}
