import { range } from 'd3-array';
import { randomLcg, randomUniform } from 'd3-random';

export const PICTURE = { width: 960, height: 720 };

/** From the mist to the foreground. */
const BARKS = ['#B4C4B0', '#93A88F', '#6C7F66', '#55513F', '#3E3226'];

/** An SVG drawing of the inside of a stand. The nearest stem wears flagging tape. */
export function standPicture(seed: number): string {
  const { width, height } = PICTURE;
  const source = randomLcg(1 / (seed + 1.7));
  const between = (least: number, most: number): number =>
    randomUniform.source(source)(least, most)();
  const groundAt = (depth: number): number => 440 + 58 * depth;

  const stem = (x: number, across: number, depth: number): string =>
    `<path fill="${BARKS[depth]}" d="M${x - 0.8 * across} ${groundAt(depth) + 16}q${0.3 * across} -20 ${0.3 * across} -90
      L${x - 0.36 * across} 0h${0.72 * across}L${x + 0.5 * across} ${groundAt(depth) - 74}q0 70 ${0.3 * across} 90z"/>`;
  const fern = (x: number, y: number, size: number): string =>
    range(-3, 4)
      .map(
        (frond) =>
          `M${x} ${y}q${frond * size * 0.15} ${-size} ${frond * size * 0.4} ${size * (Math.abs(frond) * 0.2 - 1)}`,
      )
      .join('');

  const layers = BARKS.map((_bark, depth) => {
    const nearest = depth === BARKS.length - 1;
    const stems = nearest
      ? [stem(width * (0.3 + 0.13 * (seed % 4)), 130, depth)]
      : range(16 - 4 * depth).map(() =>
          stem(between(0, width), between(9, 15) * (depth + 1), depth),
        );
    const ferns = range(9).map(() =>
      fern(between(0, width), groundAt(depth) + between(20, 50), 16 * (depth + 1)),
    );
    return `<rect y="${groundAt(depth)}" width="${width}" height="${height}" fill="hsl(100 22% ${64 - 9 * depth}%)"/>
      ${stems.join('')}
      <path d="${ferns.join('')}" fill="none" stroke="hsl(112 32% ${54 - 5 * depth}%)" stroke-width="${2 * depth + 2}" stroke-linecap="round"/>`;
  });
  const tape = `M${width * (0.3 + 0.13 * (seed % 4)) - 59} 380q59 16 118 0l26 58m-26 -58l6 72`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" style="background:#DCE5D5">
    ${layers.join('')}<path d="${tape}" fill="none" stroke="#F26B21" stroke-width="11" stroke-linejoin="round"/></svg>`;
}
