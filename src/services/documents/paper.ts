/** In points. The keys are also the sizes' names in CSS. */
export const PAPERS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;
export type Paper = keyof typeof PAPERS;

export const PAGE_MARGINS = { top: 48, right: 45, bottom: 52, left: 45 } as const;
