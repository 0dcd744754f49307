import type { ReactNode } from 'react';

export function SignInPopupGate(props: { children: ReactNode }): ReactNode {
  return props.children;
}
