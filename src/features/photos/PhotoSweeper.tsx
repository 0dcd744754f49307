import type { ReactNode } from 'react';

export function PhotoSweeper(): ReactNode {
  return null;
}
