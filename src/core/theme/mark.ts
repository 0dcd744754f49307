/** The Stemtally mark, four stems and the stroke that tallies them, as SVG paths in a 100 × 100 box. */
export const MARK = {
  crowns: 'M23 26 33 50H13ZM41 12 52 50H30ZM59 18 70 50H48ZM77 30 87 50H67Z',
  strokes: 'M23 50V85M41 50V85M59 50V85M77 50V85M13 78 87 61',
  strokeWidth: 5.5,
} as const;
