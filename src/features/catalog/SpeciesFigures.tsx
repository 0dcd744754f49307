import type { ComponentProps, ReactElement } from 'react';

import { Column, Inline } from '@/components/Flow';
import { useWide } from '@/core/theme/useWide';

import { CoefficientList } from './CoefficientList';
import { ExampleTree } from './ExampleTree';

/** A species' coefficients and what they make of a tree, side by side on a desk. */
export function SpeciesFigures(props: ComponentProps<typeof ExampleTree>): ReactElement {
  const wide = useWide();
  const halves = (
    <>
      <Column grow={wide}>
        <CoefficientList species={props.species} />
      </Column>
      <Column grow={wide}>
        <ExampleTree {...props} />
      </Column>
    </>
  );
  return wide ? (
    <Inline top gap="xl">
      {halves}
    </Inline>
  ) : (
    <Column gap="xl">{halves}</Column>
  );
}
