import type { ReactNode } from 'react';

export function SingleTabGate(props: { children: ReactNode }): ReactNode {
  return props.children;
}
