import type { ReactNode } from 'react';

export function BackupResumer(): ReactNode {
  return null;
}
