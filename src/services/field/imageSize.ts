import type { Size } from '@/core/geo/mercator';

export const JPEG_QUALITY = 0.8;

/** The size with its longer side at most `maxPx`. A smaller image is never enlarged. */
export function fitWithin({ width, height }: Size, maxPx: number): Size {
  const scale = Math.min(1, maxPx / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
